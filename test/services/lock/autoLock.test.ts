import { millisecondsInMinute } from "date-fns/constants";
import { createTestAppLock, startUnlockedApp } from "./testAppLock";

describe("at launch", () => {
  it("prompts once", async () => {
    const { appLock, deviceLock } = await createTestAppLock();
    appLock.startAutoLock();
    expect(deviceLock.promptCount).toBe(1);
  });

  it("prompts only when the app becomes active", async () => {
    const { appLock, deviceLock, emitStatuses } = await createTestAppLock();
    await emitStatuses("inactive");
    appLock.startAutoLock();
    expect(deviceLock.promptCount).toBe(0);
    await emitStatuses("active");
    expect(deviceLock.promptCount).toBe(1);
  });

  it("hides the app in the app switcher", async () => {
    const { deviceLock } = await startUnlockedApp();
    expect(deviceLock.isHiddenInAppSwitcher).toBe(true);
  });
});

describe("on a status change", () => {
  it("covers the app without locking while it is inactive", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    await emitStatuses("inactive");
    expect(appLock.getState()).toMatchObject({ isCovered: true, isLocked: false });
  });

  it("removes the cover when the app is active again", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    await emitStatuses("inactive", "active");
    expect(appLock.getState()).toMatchObject({ isCovered: false, isLocked: false });
  });

  it("locks in the background", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    await emitStatuses("background");
    expect(appLock.getState().isLocked).toBe(true);
  });

  it("prompts once per return from the background", async () => {
    const { deviceLock, emitStatuses } = await startUnlockedApp();
    await emitStatuses("background", "active");
    await emitStatuses("background", "active");
    expect(deviceLock.promptCount).toBe(2);
  });

  it("neither covers nor locks when isAppLockEnabled is false", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp({ isAppLockEnabled: false });
    await emitStatuses("background");
    expect(appLock.getState()).toMatchObject({ isCovered: false, isLocked: false });
  });

  it("does not prompt once stopped", async () => {
    const { deviceLock, emitStatuses, stopAutoLock } = await startUnlockedApp();
    stopAutoLock();
    await emitStatuses("background", "active");
    expect(deviceLock.promptCount).toBe(0);
  });
});

describe.each(["inactive", "background"] as const)(
  "with a prompt that sets the status to %s",
  (promptStatus) => {
    async function resolvePromptWith(result: "success" | "failure") {
      const app = await startUnlockedApp();
      const resolvePrompt = app.deferPrompt();
      await app.emitStatuses("background", "active", promptStatus);
      await resolvePrompt(result);
      await app.emitStatuses("active");
      return app;
    }

    it.each(["success", "failure"] as const)("does not prompt again after %s", async (result) => {
      const { deviceLock } = await resolvePromptWith(result);
      expect(deviceLock.promptCount).toBe(1);
    });

    it("stays unlocked after success", async () => {
      const { appLock } = await resolvePromptWith("success");
      expect(appLock.getState()).toMatchObject({ isCovered: false, isLocked: false });
    });
  },
);

it("locks again when a success arrives in the background and the grace period expires", async () => {
  const app = await startUnlockedApp();
  const resolvePrompt = app.deferPrompt();
  await app.emitStatuses("background", "active", "background");
  await resolvePrompt("success");
  app.advanceClock(2 * millisecondsInMinute);
  await app.emitStatuses("active");
  expect(app.appLock.getState().isLocked).toBe(true);
});

describe("runWithoutLocking", () => {
  it("stays unlocked when an Android picker sends the app to the background", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    await appLock.runWithoutLocking(() => emitStatuses("background"));
    await emitStatuses("active");
    expect(appLock.getState().isLocked).toBe(false);
  });

  it("locks when the grace period expires", async () => {
    const { appLock, emitStatuses, advanceClock } = await startUnlockedApp();
    await appLock.runWithoutLocking(() => emitStatuses("background"));
    advanceClock(2 * millisecondsInMinute);
    await emitStatuses("active");
    expect(appLock.getState().isLocked).toBe(true);
  });

  it("locks when the user leaves the app from an iOS picker", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    await appLock.runWithoutLocking(() => emitStatuses("inactive", "background"));
    expect(appLock.getState().isLocked).toBe(true);
  });

  it("resumes locking after the task rejects", async () => {
    const { appLock, emitStatuses } = await startUnlockedApp();
    const error = new Error("The picker failed.");
    await expect(appLock.runWithoutLocking(() => Promise.reject(error))).rejects.toBe(error);
    await emitStatuses("background");
    expect(appLock.getState().isLocked).toBe(true);
  });
});
