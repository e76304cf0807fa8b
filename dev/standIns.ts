import { FakeCameraPermission } from "@/test/fakeCameraPermission";
import { FakeDeviceLock } from "@/test/fakeDeviceLock";
import { FakeIncomingShares } from "@/test/fakeIncomingShares";
import { FakeLinkSource } from "@/test/fakeLinkSource";
import { FakeLocalModel } from "@/test/fakeLocalModel";
import { FakeNotificationScheduler } from "@/test/fakeNotificationScheduler";
import { createStore } from "zustand/vanilla";
import type { TimelineEntry } from "@/types/widget";
import { FakeCloudStore } from "./fakeCloudStore";

/** Stand-ins on every platform. The dev menu switches their states. */
export const standIns = {
  cloudStore: new FakeCloudStore(),
  localModel: new FakeLocalModel(),
};

/** Stand-ins for what a browser lacks. */
export const browserStandIns = {
  cameraPermission: new FakeCameraPermission(),
  deviceLock: new FakeDeviceLock(),
  incomingShares: new FakeIncomingShares(),
  linkSource: new FakeLinkSource(),
  notificationScheduler: new FakeNotificationScheduler(),
};

export const storageFaults = { isWriteFailing: false, isNextReadFailing: false };

/** The last timeline that the app published to the widget. */
export const widgetTimelineStore = createStore(() => ({ entries: [] as TimelineEntry[] }));
