import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/types/services";
import { useRequiredContext } from "./useRequiredContext";

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
