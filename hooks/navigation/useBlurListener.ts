import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

/**
 * Calls `onBlur` when the calling screen loses focus. A modal closes itself this way, because it
 * would stay above the screen that a link or share opens.
 */
export function useBlurListener(onBlur: () => void): void {
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("blur", onBlur), [navigation, onBlur]);
}
