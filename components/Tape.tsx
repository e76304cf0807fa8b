import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useTheme } from "@/hooks/ui/useTheme";

const ASPECT_RATIO = 92 / 26;
const OUTLINE = "M0 0H92L90 4L92 9L89.5 13L92 17L90 22L92 26H0L2 22L0 17L2.5 13L0 9L2 4Z";

/** A strip of tape across the top edge of its parent. */
export function Tape({ width = 92 }: { width?: number }): ReactNode {
  const { palette } = useTheme();
  const height = width / ASPECT_RATIO;
  return (
    <View aria-hidden style={[styles.tape, { top: -height / 2 }]}>
      <Svg width={width} height={height} viewBox="0 0 92 26">
        <Path d={OUTLINE} fill={palette.accent} opacity={0.88} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tape: { position: "absolute", alignSelf: "center", transform: [{ rotate: "-3deg" }] },
});
