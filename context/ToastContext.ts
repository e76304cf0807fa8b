import { createContext, type Dispatch, type SetStateAction } from "react";
import type { Toast } from "@/types/controls";

export type SetToast = Dispatch<SetStateAction<Toast | undefined>>;

export const ToastContext = createContext<Toast | undefined>(undefined);
// Separate from the toast itself, so that showing one does not render its callers again.
export const SetToastContext = createContext<SetToast>(() => undefined);
