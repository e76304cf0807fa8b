import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/hooks/useServices";

/** Has Android's back button call `onPress` while `isEnabled` is true and the screen is focused. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isActive) return interceptBackButton(() => handlePress());
  }, [interceptBackButton, isActive]);
}
