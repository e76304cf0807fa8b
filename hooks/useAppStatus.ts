import { useSyncExternalStore } from "react";
import type { AppStatus } from "@/types/appLifecycle";
import { useServices } from "./useServices";

export function useAppStatus(): AppStatus {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getStatus);
}
