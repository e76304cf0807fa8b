import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings } from "expo-linking";
import { Switch } from "react-native";
import type { Services } from "@/types/services";
import { appLifecycle } from "./appLifecycle";
import { asyncStorage } from "./asyncStorage";
import { cameraPermission } from "./cameraPermission";
import { clipboard } from "./clipboard";
import { createPlatformCloud } from "./cloud/platformCloud";
import { DateTimePicker } from "./DateTimePicker";
import { deviceLock } from "./deviceLock";
import { createFileTransfer } from "./fileTransfer";
import { incomingShares } from "./incomingShares";
import { interceptBackButton } from "./interceptBackButton";
import { linkSource } from "./linkSource";
import { localModel } from "./localModel";
import { createNotificationScheduler } from "./notificationScheduler";
import { createScanImages } from "./scanImages";
import { shareSheet } from "./shareSheet";
import { showAlert } from "./showAlert";
import { createSystemUi } from "./systemUi";
import { textReader } from "./textReader";
import { registerWidgetHost } from "./widget/widgetHost";

/** Returns the phone's real services. Call it once, at module scope of the entry point. */
export function createPlatformServices(): Services {
  const core = { storage: asyncStorage, generateId: randomUUID, getNow: () => new Date() };
  return {
    ...core,
    ...createPlatformCloud(core),
    appVersion: Constants.expoConfig?.version ?? "",
    getRandom: Math.random,
    appLifecycle,
    systemUi: createSystemUi(),
    showAlert,
    DateTimePicker,
    Switch,
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    openSystemSettings: () => void openSettings(),
    interceptBackButton,
    clipboard,
    shareSheet,
    fileTransfer: createFileTransfer(),
    incomingShares,
    linkSource,
    cameraPermission,
    scanImages: createScanImages(),
    textReader,
    localModel,
    widgetHost: registerWidgetHost(core),
    notificationScheduler: createNotificationScheduler(),
    deviceLock,
  };
}
