import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useTheme } from "@/hooks/ui/useTheme";
import type { LabeledAction } from "@/types/controls";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

interface BannerProps {
  message: string;
  isError?: boolean;
  action?: LabeledAction;
}

/** A notice that stays in the layout, and is announced when it appears. */
export function Banner({ message, isError = false, action }: BannerProps): ReactNode {
  const { palette } = useTheme();
  useAnnouncement(message);
  const color = isError ? "danger" : "chipText";
  const colors = isError
    ? { backgroundColor: palette.surface, borderColor: palette.danger }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <View role={isError ? "alert" : "status"} style={[styles.banner, colors]}>
      <Icon
        name={isError ? "alert-circle-outline" : "information-outline"}
        size={20}
        color={color}
      />
      <AppText variant="control" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && <Button isCompact variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 16,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  message: { flex: 1, padding: 12 },
});
