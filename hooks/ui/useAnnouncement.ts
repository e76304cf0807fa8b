import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { SessionContext } from "@/context/SessionContext";

/**
 * Has the screen reader speak `message` when it appears or changes, unless another screen or the
 * app lock hides the caller. iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  // Both are undefined on the recovery screen.
  const navigation = useContext(NavigationContext);
  const session = useContext(SessionContext);

  useEffect(() => {
    const isHidden = navigation?.isFocused() === false || session?.appLock.getState().isLocked;
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation, session]);
}
