import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { MAX_CONTENT_WIDTH, PILL_RADIUS, SCREEN_PADDING } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import { useCurrentToast, useSetToast } from "@/hooks/ui/useToast";
import { AppText } from "./AppText";
import { Button } from "./Button";

/**
 * Shows the toast at the bottom of its parent while its screen is focused. Each screen has one,
 * because an iOS modal would cover a toast at the root.
 */
export function ToastView({ bottomInset }: { bottomInset: number }): ReactNode {
  const { palette, shadows } = useTheme();
  const toast = useCurrentToast();
  const setToast = useSetToast();
  if (!toast) return null;

  const { message, action } = toast;
  const runAction = (): void => {
    setToast(undefined);
    action?.onPress();
  };
  return (
    <View style={[styles.container, { bottom: bottomInset + 12 }]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(150)}
        style={[styles.toast, { backgroundColor: palette.text, boxShadow: shadows.high }]}
      >
        <AppText variant="control" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            isCompact
            variant="plain"
            labelColor="highlight"
            label={action.label}
            onPress={runAction}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    // With large text, the action moves below the message.
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 4,
    borderRadius: PILL_RADIUS,
  },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { maxWidth: "100%", marginLeft: "auto" },
});
