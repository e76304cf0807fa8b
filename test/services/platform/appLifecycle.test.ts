import { AppState } from "react-native";
import { appLifecycle } from "@/services/platform/appLifecycle";

const subscription = { remove: jest.fn() };
const addListenerSpy = jest.spyOn(AppState, "addEventListener").mockReturnValue(subscription);

describe.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
] as const)("the native state %s", (nativeState, expectedStatus) => {
  it(`is read as ${expectedStatus}`, () => {
    AppState.currentState = nativeState;
    expect(appLifecycle.getStatus()).toBe(expectedStatus);
  });

  it(`is published as ${expectedStatus}`, () => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, nativeListener] = addListenerSpy.mock.lastCall!;
    nativeListener(nativeState);
    expect(listener).toHaveBeenCalledWith(expectedStatus);
  });
});

it("removes the native listener on unsubscribe", () => {
  const unsubscribe = appLifecycle.subscribe(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
