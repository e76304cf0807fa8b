import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { appSwitcherModule } from "@/modules/app-switcher";
import type { DeviceLock } from "@/types/deviceLock";

export const deviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "noPasscode";
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? "success" : "failure";
  },
  setHiddenInAppSwitcher(isHidden) {
    appSwitcherModule?.setContentHidden(isHidden);
  },
};
