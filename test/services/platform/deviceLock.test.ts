import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { appSwitcherModule } from "@/modules/app-switcher";
import { deviceLock } from "@/services/platform/deviceLock";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("@/modules/app-switcher", () => ({ appSwitcherModule: { setContentHidden: jest.fn() } }));

it("returns noPasscode at SecurityLevel.NONE", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await deviceLock.authenticateUser("Unlock")).toBe("noPasscode");
});

it("accepts the passcode of a device without biometrics", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await deviceLock.authenticateUser("Unlock")).toBe("success");
});

it.each(["user_cancel", "lockout", "not_available"] as const)(
  "returns failure for the error %s",
  async (error) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    expect(await deviceLock.authenticateUser("Unlock")).toBe("failure");
  },
);

it("passes isHidden to the app switcher module", () => {
  deviceLock.setHiddenInAppSwitcher(true);
  expect(appSwitcherModule?.setContentHidden).toHaveBeenCalledWith(true);
});
