import "./page.css";
import { randomUUID } from "expo-crypto";
import { getMany, setMany } from "idb-keyval";
import { appLifecycle } from "@/services/platform/appLifecycle";
import { clipboard } from "@/services/platform/clipboard";
import { networkMonitor } from "@/services/platform/cloud/networkMonitor";
import type { Services } from "@/types/services";
import { browserStandIns, type standIns } from "../standIns";
import { showAlert, showNotice } from "./AlertDialog";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { BrowserSwitch } from "./BrowserSwitch";
import { browserFileTransfer } from "./fileTransfer";
import { browserScanImages } from "./scanImages";
import { browserShareSheet } from "./shareSheet";
import { browserTextReader } from "./textReader";

const doNothing = (): void => undefined;

export function createBrowserServices(): Omit<Services, keyof typeof standIns | "appVersion"> {
  const { style } = document.documentElement;
  return {
    ...browserStandIns,
    getNow: () => new Date(),
    getRandom: Math.random,
    generateId: randomUUID,
    // AsyncStorage holds only about 5 MB in a browser.
    storage: {
      readValues: async (keys) =>
        (await getMany<string | undefined>(keys)).map((value) => value ?? null),
      writeValues: (entries) => setMany(entries),
    },
    appLifecycle,
    systemUi: {
      setAppearance: (mode) =>
        style.setProperty("color-scheme", mode === "system" ? "light dark" : mode),
      setBackgroundColor: (color) => style.setProperty("background-color", color),
      hideSplashScreen: doNothing,
    },
    showAlert,
    DateTimePicker: BrowserDateTimePicker,
    Switch: BrowserSwitch,
    playHaptic: doNothing,
    openSystemSettings: () =>
      showNotice("System settings", "A phone opens Keepline’s page in its settings."),
    interceptBackButton: () => doNothing,
    clipboard,
    shareSheet: browserShareSheet,
    fileTransfer: browserFileTransfer,
    scanImages: browserScanImages,
    textReader: browserTextReader,
    networkMonitor,
    widgetHost: { publishTimeline: async () => undefined },
  };
}
