import { SessionContext } from "@/context/SessionContext";
import type { Session } from "@/services/session";
import { useRequiredContext } from "./useRequiredContext";

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
