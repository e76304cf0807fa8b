import type { AuthenticationResult, DeviceLock } from "@/types/deviceLock";

export class FakeDeviceLock implements DeviceLock {
  /** A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = "success";
  promptCount = 0;
  isHiddenInAppSwitcher = false;

  async authenticateUser() {
    this.promptCount++;
    return this.result;
  }

  setHiddenInAppSwitcher(isHidden: boolean) {
    this.isHiddenInAppSwitcher = isHidden;
  }
}
