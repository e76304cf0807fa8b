/** "failure" includes a cancelled prompt. With "noPasscode", no prompt was shown. */
export type AuthenticationResult = "success" | "failure" | "noPasscode";

export interface DeviceLock {
  /** Asks for the device's biometrics or passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in an app switcher that captures it before a cover can render. */
  setHiddenInAppSwitcher(isHidden: boolean): void;
}
