import { useStore } from "zustand";
import { useSession } from "@/hooks/useSession";

export function useModelAvailability(): boolean {
  return useStore(useSession().modelAvailability, (state) => state.isAvailable);
}
