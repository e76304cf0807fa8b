import { createAppLock } from "@/services/lock/appLock";
import { loadSettingsStore } from "@/services/settings/settingsStore";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import { createFakeAppLifecycle } from "@/test/fakeAppLifecycle";
import { FakeDeviceLock } from "@/test/fakeDeviceLock";
import { createTestJournal } from "@/test/testJournal";
import type { AppStatus } from "@/types/appLifecycle";
import type { AuthenticationResult } from "@/types/deviceLock";

export async function createTestAppLock({ isAppLockEnabled = true } = {}) {
  const { services, storage, advanceClock } = await createTestJournal();
  const settings = await loadSettingsStore(storage);
  await settings.updateSettings({ isAppLockEnabled });
  const deviceLock = new FakeDeviceLock();
  const appLifecycle = createFakeAppLifecycle();

  return {
    appLock: createAppLock({ ...services, settings, deviceLock, appLifecycle }),
    settings,
    deviceLock,
    advanceClock,
    async emitStatuses(...statuses: AppStatus[]) {
      for (const status of statuses) appLifecycle.setStatus(status);
      await yieldToEventLoop();
    },
    /** Keeps the next prompt open. Returns a function that resolves it. */
    deferPrompt() {
      let resolveResult: (result: AuthenticationResult) => void;
      deviceLock.result = new Promise((resolve) => (resolveResult = resolve));
      return (result: AuthenticationResult) => {
        resolveResult(result);
        return yieldToEventLoop();
      };
    },
  };
}

/** Returns an unlocked app whose `promptCount` is 0 and whose next prompt fails. */
export async function startUnlockedApp({ isAppLockEnabled = true } = {}) {
  const app = await createTestAppLock({ isAppLockEnabled });
  const stopAutoLock = app.appLock.startAutoLock();
  await yieldToEventLoop();
  app.deviceLock.promptCount = 0;
  app.deviceLock.result = "failure";
  return { ...app, stopAutoLock };
}
