import { AppState, type AppStateStatus } from "react-native";
import type { AppLifecycle, AppStatus } from "@/types/appLifecycle";

export const appLifecycle: AppLifecycle = {
  getStatus: () => convertStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(convertStatus(state)),
    );
    return () => subscription.remove();
  },
};

function convertStatus(state: AppStateStatus): AppStatus {
  return state === "active" || state === "background" ? state : "inactive";
}
