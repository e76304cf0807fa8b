import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { SystemUi } from "@/types/services";

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    setAppearance: (mode) => Appearance.setColorScheme(mode === "system" ? "unspecified" : mode),
    setBackgroundColor: (color) => void setBackgroundColorAsync(color),
    hideSplashScreen: SplashScreen.hide,
  };
}
