import { Platform } from "react-native";
import type { KeyValueStorage } from "@/types/storage";
import type { WidgetHost } from "@/types/widget";

export interface WidgetHostServices {
  storage: KeyValueStorage;
  getNow(): Date;
}

/**
 * Registers the platform's widget and returns its host. The entry point must call this at module
 * scope, because Android runs the widget's headless task without rendering the app.
 */
export function registerWidgetHost(services: WidgetHostServices): WidgetHost {
  // Each widget library throws when it is evaluated on the other platform, so neither is imported.
  /* eslint-disable @typescript-eslint/no-require-imports */
  return Platform.OS === "ios"
    ? require("./iosWidgetHost").registerIosWidgetHost()
    : require("./androidWidgetHost").registerAndroidWidgetHost(services);
}
