import type { ReactNode } from "react";
import { StyleSheet, type SwitchProps, View } from "react-native";
import { Touchable } from "@/components/Touchable";

/** Draws a phone's switch. The browser's own ignores the thumb color when it is on. */
export function BrowserSwitch({
  value = false,
  onValueChange,
  trackColor,
  thumbColor,
  ...props
}: SwitchProps): ReactNode {
  const backgroundColor = (value ? trackColor?.true : trackColor?.false) ?? undefined;
  return (
    <Touchable
      role="switch"
      aria-label={props.accessibilityLabel}
      aria-checked={value}
      onPress={() => onValueChange?.(!value)}
    >
      <View
        style={[styles.track, { backgroundColor, alignItems: value ? "flex-end" : "flex-start" }]}
      >
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
