import { millisecondsInMinute } from "date-fns/constants";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SettingsStore } from "@/services/settings/settingsStore";
import type { AppLifecycle, AppStatus } from "@/types/appLifecycle";
import type { AuthenticationResult, DeviceLock } from "@/types/deviceLock";

/** Time for which a system screen may keep the app in the background without locking it. */
const GRACE_PERIOD_MS = millisecondsInMinute;

interface AppLockState {
  /** The user must authenticate before any content is shown. */
  isLocked: boolean;
  /** The lock is enabled and the app is not active, so its content must be hidden. */
  isCovered: boolean;
  isAuthenticating: boolean;
  /** The last authentication found no device passcode, so the lock protects nothing. */
  isPasscodeMissing: boolean;
}

export interface AppLock extends Omit<StoreApi<AppLockState>, "setState"> {
  /** Locks in the background, and prompts once per return. Returns a function that stops. */
  startAutoLock(): () => void;
  unlockApp(): Promise<void>;
  /** Changes the setting only when the result is "success". Rejects when the write fails. */
  setLockEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
  /** Runs `task`, which opens a picker, share sheet or permission dialog, without locking. */
  runWithoutLocking<Result>(task: () => Promise<Result>): Promise<Result>;
}

interface AppLockServices {
  settings: SettingsStore;
  deviceLock: DeviceLock;
  appLifecycle: AppLifecycle;
  getNow(): Date;
}

export function createAppLock(services: AppLockServices): AppLock {
  const { settings, deviceLock, appLifecycle, getNow } = services;
  const isLockEnabled = (): boolean => settings.getState().isAppLockEnabled;
  const isCoverRequired = (): boolean => isLockEnabled() && appLifecycle.getStatus() !== "active";

  const { setState, ...store } = createStore<AppLockState>(() => ({
    isLocked: isLockEnabled(),
    isCovered: isCoverRequired(),
    isAuthenticating: false,
    isPasscodeMissing: false,
  }));
  let previousStatus = appLifecycle.getStatus();
  let isPromptDue = true;
  let systemScreenCount = 0;
  let gracePeriodStartMs: number | undefined;

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    if (store.getState().isAuthenticating) return "failure";
    setState({ isAuthenticating: true });
    const result = await deviceLock.authenticateUser(promptMessage).catch(() => "failure" as const);
    // Android's passcode screen can answer before the app is active again.
    if (appLifecycle.getStatus() === "background") gracePeriodStartMs = getNow().getTime();
    setState(({ isLocked }) => ({
      // "noPasscode" unlocks, because the user has no way left to authenticate.
      isLocked: isLocked && result === "failure",
      isAuthenticating: false,
      isPasscodeMissing: result === "noPasscode",
    }));
    return result;
  }

  async function unlockApp(): Promise<void> {
    if (store.getState().isLocked) await authenticateUser("Unlock your journal");
  }

  function handleBackground(): void {
    // The prompt itself can cause this status, and must not reopen after the user cancels it.
    isPromptDue = !store.getState().isAuthenticating;
    // Only Android enters the background for a system screen, and only Android skips "inactive".
    const isSystemScreenOpen = systemScreenCount > 0 && previousStatus === "active";
    if (isSystemScreenOpen) gracePeriodStartMs = getNow().getTime();
    else setState({ isLocked: isLockEnabled() });
  }

  function handleForeground(): void {
    if (gracePeriodStartMs !== undefined) {
      const elapsedMs = Math.abs(getNow().getTime() - gracePeriodStartMs);
      if (elapsedMs > GRACE_PERIOD_MS) setState({ isLocked: isLockEnabled() });
      gracePeriodStartMs = undefined;
    }
    if (isPromptDue) void unlockApp();
    isPromptDue = false;
  }

  function handleStatus(status: AppStatus): void {
    if (status === "background") handleBackground();
    if (status === "active") handleForeground();
    previousStatus = status;
    setState({ isCovered: isCoverRequired() });
  }

  function applyLockSetting(): void {
    deviceLock.setHiddenInAppSwitcher(isLockEnabled());
    setState(({ isLocked }) => ({
      isLocked: isLocked && isLockEnabled(),
      isCovered: isCoverRequired(),
    }));
  }

  return {
    ...store,
    unlockApp,
    startAutoLock() {
      const unsubscribeFromSettings = settings.subscribe(applyLockSetting);
      const unsubscribeFromLifecycle = appLifecycle.subscribe(handleStatus);
      applyLockSetting();
      handleStatus(appLifecycle.getStatus());
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromLifecycle();
      };
    },
    async setLockEnabled(isEnabled) {
      const result = await authenticateUser(isEnabled ? "Turn on App Lock" : "Turn off App Lock");
      const isAllowed = result === "success" || (result === "noPasscode" && !isEnabled);
      if (!isAllowed) return result;
      await settings.updateSettings({ isAppLockEnabled: isEnabled });
      return "success";
    },
    async runWithoutLocking(task) {
      systemScreenCount++;
      try {
        return await task();
      } finally {
        systemScreenCount--;
      }
    },
  };
}
