import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_RADIUS } from "@/constants/layout";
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
  const colors = {
    backgroundColor: palette.surface,
    borderColor: isError ? palette.danger : palette.border,
  };
  return (
    <View role={isError ? "alert" : "status"} style={[styles.banner, colors]}>
      <View style={styles.content}>
        <Icon
          name={isError ? "alert-circle-outline" : "information-outline"}
          size={20}
          color={color}
        />
        <AppText variant="control" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button isCompact variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", flexWrap: "wrap", borderWidth: 1, borderRadius: CARD_RADIUS },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  message: { flexShrink: 1 },
  action: { marginLeft: "auto" },
});
