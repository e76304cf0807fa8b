import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/ui/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { palette, shadows } = useTheme();
  const selectedStyle = { backgroundColor: palette.controlBackground, boxShadow: shadows.low };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View collapsable={false} style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText
                variant="control"
                color={isSelected ? "text" : "textSecondary"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: PILL_RADIUS },
  segment: { flexGrow: 1, minWidth: "28%", padding: 3 },
  thumb: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4, borderRadius: PILL_RADIUS },
  label: { textAlign: "center" },
});
