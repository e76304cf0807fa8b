import { Platform } from "react-native";
import type { KeyValueStorage } from "@/types/storage";
import type { WidgetHost } from "@/types/widget";

type AndroidModule = typeof import("./androidWidgetHost");
type IosModule = typeof import("./iosWidgetHost");

export interface WidgetHostServices {
  storage: KeyValueStorage;
  getNow(): Date;
}

/**
 * Registers the platform's widget and returns its host. The entry point must call this at module
 * scope, because Android runs the widget's headless task without rendering the app.
 */
export function registerWidgetHost(services: WidgetHostServices): WidgetHost {
  // The iOS host imports @expo/ui, which throws on Android, so each platform loads only its own.
  /* eslint-disable @typescript-eslint/no-require-imports */
  return Platform.OS === "ios"
    ? (require("./iosWidgetHost") as IosModule).registerIosWidgetHost()
    : (require("./androidWidgetHost") as AndroidModule).registerAndroidWidgetHost(services);
}
