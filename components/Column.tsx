import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/constants/layout";

/** Centers content within the screen's side padding and the maximum content width. */
export function Column({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
  },
});
