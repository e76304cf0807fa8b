import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useColorScheme, View } from "react-native";
import type { SystemUi } from "@/types/services";
import type { AppearanceMode } from "@/types/settings";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "./ThemeContext";

interface ThemeProviderProps extends PropsWithChildren {
  appearance: AppearanceMode;
  systemUi: SystemUi;
}

/** Applies `appearance` to the app, the status bar and the system's dialogs. */
export function ThemeProvider({ appearance, systemUi, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const backgroundColor = theme.palette.background;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.setBackgroundColor(backgroundColor), [systemUi, backgroundColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View style={{ flex: 1, backgroundColor }}>{children}</View>
    </ThemeContext>
  );
}
