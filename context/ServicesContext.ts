import { createContext } from "react";
import type { Services } from "@/types/services";

export const ServicesContext = createContext<Services | undefined>(undefined);
ServicesContext.displayName = "ServicesContext";
