import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { palette, shadows } = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: palette.surface, boxShadow: shadows.low }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
});
