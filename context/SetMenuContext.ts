import { createContext } from "react";
import type { Menu } from "@/types/controls";

/** Opens Android's action menu, or closes it when given undefined. */
export const SetMenuContext = createContext<(menu: Menu | undefined) => void>(() => undefined);
