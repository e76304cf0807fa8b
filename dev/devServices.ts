import { Platform } from "react-native";
import { expo as appConfig } from "@/app.json";
import type { Services } from "@/types/services";
import type { KeyValueStorage } from "@/types/storage";
import { standIns, storageFaults, widgetTimelineStore } from "./standIns";

type BrowserModule = typeof import("./browser/browserServices");
type PlatformModule = typeof import("@/services/platform/platformServices");

export function createDevServices(): Services {
  // Each set imports modules that throw when they are evaluated on the other platform.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const services =
    Platform.OS === "web"
      ? (require("./browser/browserServices") as BrowserModule).createBrowserServices()
      : (
          require("@/services/platform/platformServices") as PlatformModule
        ).createPlatformServices();

  return {
    ...services,
    ...standIns,
    appVersion: appConfig.version,
    chooseDirectory: undefined,
    storage: addStorageFaults(services.storage),
    widgetHost: {
      publishTimeline(entries) {
        widgetTimelineStore.setState({ entries });
        return services.widgetHost.publishTimeline(entries);
      },
    },
  };
}

function addStorageFaults(storage: KeyValueStorage): KeyValueStorage {
  return {
    async readValues(keys) {
      if (!storageFaults.isNextReadFailing) return storage.readValues(keys);
      storageFaults.isNextReadFailing = false;
      throw new Error("storageFaults.isNextReadFailing was true.");
    },
    async writeValues(entries) {
      if (storageFaults.isWriteFailing) throw new Error("storageFaults.isWriteFailing is true.");
      await storage.writeValues(entries);
    },
  };
}
