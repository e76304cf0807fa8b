import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/ui/useTheme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { palette } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
