import type { ComponentType, RefObject } from "react";
import type { SwitchProps, View } from "react-native";
import type { AppLifecycle } from "./appLifecycle";
import type { ChooseDirectory, CloudStore, NetworkMonitor } from "./cloudStore";
import type { DateTimePickerProps, ShowAlert } from "./controls";
import type { DeviceLock } from "./deviceLock";
import type { FileTransfer } from "./files";
import type { LinkSource } from "./links";
import type { LocalModel } from "./localModel";
import type { NotificationScheduler } from "./reminder";
import type { CameraPermission, IncomingShares, ScanImages } from "./scan";
import type { AppearanceMode } from "./settings";
import type { KeyValueStorage } from "./storage";
import type { TextReader } from "./textReader";
import type { WidgetHost } from "./widget";

export interface SystemUi {
  /** Sets the appearance of alerts, pickers and the keyboard. */
  setAppearance(mode: AppearanceMode): void;
  /** Sets the color that shows behind the app during a rotation. */
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

export interface Clipboard {
  /** Resolves to an empty string when the clipboard holds no text or access is denied. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Shares a PNG of the view. */
  shareView(viewRef: RefObject<View | null>): Promise<void>;
}

/** Everything that the app takes from its surroundings. Each entry point hands in its own set. */
export interface Services {
  appVersion: string;
  getNow(): Date;
  /** Returns a uniform value in [0, 1). */
  getRandom(): number;
  generateId(): string;
  storage: KeyValueStorage;
  appLifecycle: AppLifecycle;

  systemUi: SystemUi;
  showAlert: ShowAlert;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Switch: ComponentType<SwitchProps>;
  playHaptic(): void;
  openSystemSettings(): void;
  /** Has Android's back button call `handler` instead of going back. Returns a function that stops. */
  interceptBackButton(handler: () => void): () => void;

  clipboard: Clipboard;
  shareSheet: ShareSheet;
  fileTransfer: FileTransfer;
  incomingShares: IncomingShares;
  linkSource: LinkSource;

  cameraPermission: CameraPermission;
  scanImages: ScanImages;
  textReader: TextReader;
  localModel: LocalModel;

  cloudStore: CloudStore;
  networkMonitor: NetworkMonitor;
  /** Defined where sync goes through a directory. */
  chooseDirectory?: ChooseDirectory;

  widgetHost: WidgetHost;
  notificationScheduler: NotificationScheduler;
  deviceLock: DeviceLock;
}
