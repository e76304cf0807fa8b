import { setImmediate } from "node:timers/promises";
import { AppState, type AppStateStatus, Platform, Share } from "react-native";
import { shareSheet } from "@/services/platform/shareSheet";

jest.mock("react-native-view-shot", () => ({}));

/** Returns a mock that is called when `shareText` resolves. */
async function startTextShare(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  const onResolve = jest.fn();
  void shareSheet.shareText("Trust thyself.").then(onResolve);
  await setImmediate();
  return onResolve;
}

async function changeAppState(status: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(status);
  await setImmediate();
}

it("resolves on iOS when the sheet reports its result", async () => {
  expect(await startTextShare("ios")).toHaveBeenCalled();
});

it("stays pending on Android while the sheet covers the app", async () => {
  const onResolve = await startTextShare("android");

  await changeAppState("background");

  expect(onResolve).not.toHaveBeenCalled();
});

it("resolves on Android when the app returns to the foreground", async () => {
  const onResolve = await startTextShare("android");

  await changeAppState("background");
  await changeAppState("active");

  expect(onResolve).toHaveBeenCalled();
});
