import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { App } from "@/app/App";
import { loadJournal, type Journal } from "@/services/journal/journal";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { NOW } from "@/test/factories";
import { createDevice } from "@/test/services/sync/syncDevice";
import { createTestJournal, type InitialRecords } from "@/test/testJournal";
import type { AppStatus } from "@/types/appLifecycle";
import type { Settings } from "@/types/settings";
import { advanceClock, runAction } from "./clock";
import { mockSystemControls } from "./systemControls";
import { createTestServices, type TestServices } from "./testServices";

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

interface AppOptions extends InitialRecords {
  settings?: Partial<Settings>;
  isTablet?: boolean;
  /** Runs before the launch. */
  configureServices?(services: TestServices): unknown;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export async function rotateWindow() {
  const window = Dimensions.get("window");
  await runAction(() =>
    Dimensions.set({ window: { ...window, width: window.height, height: window.width } }),
  );
}

/** Launches the real `App` on fakes, at `NOW`. */
export async function renderApp(options: AppOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  Dimensions.set({ window: options.isTablet ? TABLET_WINDOW : PHONE_WINDOW });
  const { storage } = await createTestJournal(options);
  await (await loadSettingsStore(storage)).updateSettings(options.settings ?? {});
  const services = createTestServices(storage);
  options.configureServices?.(services);
  await launchApp(services);

  const readRecords = async () => (await loadJournal(services)).records;
  const setAppStatus = (status: AppStatus) =>
    runAction(() => services.appLifecycle.setStatus(status));

  return {
    ...services,
    /** Returns what is in storage, independently of the running app. */
    readRecords,
    readQuotes: async () => (await readRecords()).listLiveQuotes(),
    setAppStatus,

    async leaveAndReturn() {
      await setAppStatus("background");
      await setAppStatus("active");
    },

    /** Kills the app, so that it cannot write on its way out, and launches it again. */
    async relaunchApp(launchUrl?: string) {
      storage.remainingWriteCount = 0;
      await runAction(screen.unmount);
      storage.remainingWriteCount = Infinity;
      services.appLifecycle.setStatus("active");
      if (launchUrl) services.linkSource.openUrl(launchUrl);
      await launchApp(services);
    },

    /** Runs `change` on a second device of the same account, and has the app pull the result. */
    async changeOnOtherDevice(change: (journal: Journal) => Promise<unknown>) {
      const device = await createDevice(services.cloudStore);
      await runAction(device.syncNow);
      await change(device.journal);
      await runAction(device.syncNow);
      await runAction(() => services.networkMonitor.setOnline(false));
      await runAction(() => services.networkMonitor.setOnline(true));
    },
  };
}

async function launchApp(services: TestServices) {
  mockSystemControls();
  render(<App services={services} />);
  await advanceClock(0);
  await runAction(() => undefined);
}
