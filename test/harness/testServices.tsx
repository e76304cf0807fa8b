import { randomUUID } from "node:crypto";
import { Switch, View } from "react-native";
import { FakeCloudStore } from "@/dev/fakeCloudStore";
import { createSeededRandom } from "@/dev/samples/seededRandom";
import { interceptBackButton } from "@/services/platform/interceptBackButton";
import { showAlert } from "@/services/platform/showAlert";
import { createFakeAppLifecycle } from "@/test/fakeAppLifecycle";
import { FakeCameraPermission } from "@/test/fakeCameraPermission";
import { FakeDeviceLock } from "@/test/fakeDeviceLock";
import { FakeFileTransfer } from "@/test/fakeFileTransfer";
import { FakeIncomingShares } from "@/test/fakeIncomingShares";
import { FakeLinkSource } from "@/test/fakeLinkSource";
import { FakeLocalModel } from "@/test/fakeLocalModel";
import { createFakeNetworkMonitor } from "@/test/fakeNetworkMonitor";
import { FakeNotificationScheduler } from "@/test/fakeNotificationScheduler";
import { FakeScanImages } from "@/test/fakeScanImages";
import { FakeTextReader } from "@/test/fakeTextReader";
import { FakeWidgetHost } from "@/test/fakeWidgetHost";
import type { MemoryStorage } from "@/test/memoryStorage";
import type { DateTimePickerProps } from "@/types/controls";
import type { Services } from "@/types/services";

export type TestServices = ReturnType<typeof createTestServices>;

class FakeClipboard {
  text = "";
  readText = async () => this.text;
  writeText = async (text: string) => {
    this.text = text;
  };
}

function FakeDateTimePicker({ isVisible }: DateTimePickerProps) {
  return isVisible && <View aria-label="Date and time picker" />;
}

/** Returns a device that is online and has no language model. Its clock is Jest's fake clock. */
export function createTestServices(storage: MemoryStorage) {
  return {
    appVersion: "1.0.0",
    getNow: () => new Date(),
    getRandom: createSeededRandom(1),
    generateId: () => randomUUID(),
    storage,
    appLifecycle: createFakeAppLifecycle(),
    systemUi: {
      setAppearance: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    showAlert,
    DateTimePicker: FakeDateTimePicker,
    Switch,
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(),
    interceptBackButton,
    clipboard: new FakeClipboard(),
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareView: jest.fn().mockResolvedValue(undefined),
    },
    fileTransfer: new FakeFileTransfer(),
    incomingShares: new FakeIncomingShares(),
    linkSource: new FakeLinkSource(),
    cameraPermission: new FakeCameraPermission(),
    scanImages: new FakeScanImages(),
    textReader: new FakeTextReader(),
    localModel: new FakeLocalModel("absent"),
    cloudStore: new FakeCloudStore(),
    networkMonitor: createFakeNetworkMonitor(),
    chooseDirectory: undefined as Services["chooseDirectory"],
    widgetHost: new FakeWidgetHost(),
    notificationScheduler: new FakeNotificationScheduler(),
    deviceLock: new FakeDeviceLock(),
  } satisfies Services;
}
