import { createContext } from "react";
import type { Session } from "@/services/session";

export const SessionContext = createContext<Session | undefined>(undefined);
SessionContext.displayName = "SessionContext";
