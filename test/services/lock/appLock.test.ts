import { createTestAppLock, startUnlockedApp } from "./testAppLock";

it.each([true, false])(
  "starts with isLocked equal to isAppLockEnabled %s",
  async (isAppLockEnabled) => {
    const { appLock } = await createTestAppLock({ isAppLockEnabled });
    expect(appLock.getState().isLocked).toBe(isAppLockEnabled);
  },
);

describe("unlockApp", () => {
  it.each([
    ["success", { isLocked: false, isPasscodeMissing: false }],
    ["failure", { isLocked: true, isPasscodeMissing: false }],
    ["noPasscode", { isLocked: false, isPasscodeMissing: true }],
  ] as const)("after the result %s sets %j", async (result, expectedState) => {
    const { appLock, deviceLock } = await createTestAppLock();
    deviceLock.result = result;
    await appLock.unlockApp();
    expect(appLock.getState()).toMatchObject(expectedState);
  });

  it("treats a rejected authenticateUser as a failure", async () => {
    const { appLock, deviceLock } = await createTestAppLock();
    deviceLock.result = Promise.reject(new Error("The activity is missing."));
    await appLock.unlockApp();
    expect(appLock.getState()).toMatchObject({ isLocked: true, isAuthenticating: false });
  });

  it("shows one prompt for two concurrent calls", async () => {
    const { appLock, deviceLock } = await createTestAppLock();
    await Promise.all([appLock.unlockApp(), appLock.unlockApp()]);
    expect(deviceLock.promptCount).toBe(1);
  });
});

describe("setLockEnabled", () => {
  it.each([
    [true, "success"],
    [false, "success"],
    [false, "noPasscode"],
  ] as const)("sets isAppLockEnabled to %s after the result %s", async (isEnabled, result) => {
    const app = await startUnlockedApp({ isAppLockEnabled: !isEnabled });
    app.deviceLock.result = result;
    expect(await app.appLock.setLockEnabled(isEnabled)).toBe("success");
    expect(app.settings.getState().isAppLockEnabled).toBe(isEnabled);
  });

  it.each([
    [true, "failure"],
    [true, "noPasscode"],
    [false, "failure"],
  ] as const)("refuses the value %s after the result %s", async (isEnabled, result) => {
    const app = await startUnlockedApp({ isAppLockEnabled: !isEnabled });
    app.deviceLock.result = result;
    expect(await app.appLock.setLockEnabled(isEnabled)).toBe(result);
    expect(app.settings.getState().isAppLockEnabled).toBe(!isEnabled);
  });

  it("leaves the app unlocked after enabling", async () => {
    const { appLock, deviceLock } = await startUnlockedApp({ isAppLockEnabled: false });
    deviceLock.result = "success";
    await appLock.setLockEnabled(true);
    expect(appLock.getState().isLocked).toBe(false);
  });

  it.each([true, false])("sets isHiddenInAppSwitcher to %s", async (isEnabled) => {
    const { appLock, deviceLock } = await startUnlockedApp({ isAppLockEnabled: !isEnabled });
    deviceLock.result = "success";
    await appLock.setLockEnabled(isEnabled);
    expect(deviceLock.isHiddenInAppSwitcher).toBe(isEnabled);
  });
});
