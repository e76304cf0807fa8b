import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useTheme } from "@/hooks/ui/useTheme";
import { Screen, type ScreenProps } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

interface FormScreenProps extends ScreenProps {
  title: string;
  actions?: ReactNode;
  /** Stays below the title, where neither scrolling nor the keyboard hides it. */
  banner?: ReactNode;
  onClose(): void;
}

/** The frame of a modal screen. */
export function FormScreen({
  title,
  actions,
  banner,
  onClose,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const { palette } = useTheme();
  return (
    // An iOS sheet starts below the status bar, so it measures its own insets.
    <SafeAreaProvider>
      <LinearGradient
        colors={[palette.gradientStart, palette.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      <Screen footer={footer}>
        <ScreenHeader isTransparent title={title} actions={actions} onClose={onClose}>
          {banner}
        </ScreenHeader>
        {children}
      </Screen>
    </SafeAreaProvider>
  );
}
