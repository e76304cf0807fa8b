import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/hooks/useServices";
import { formatFullDate } from "@/services/text/formatDate";
import { AppText } from "./AppText";

interface DateBadgeProps {
  date: Date;
  /** False inside a button, so that a screen reader reads the date as part of the button. */
  isFocusable?: boolean;
}

export function DateBadge({ date, isFocusable = true }: DateBadgeProps): ReactNode {
  const { palette } = useTheme();
  const isCurrentYear = date.getFullYear() === useServices().getNow().getFullYear();
  return (
    <View
      accessible={isFocusable}
      collapsable={false}
      role="img"
      aria-label={formatFullDate(date)}
      style={[styles.badge, { backgroundColor: palette.headerBackground }]}
    >
      <AppText variant="section" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {date.getDate()}
      </AppText>
      <AppText
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.month}
      >
        {format(date, isCurrentYear ? "MMM" : "MMM'\n'yyyy")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 48,
    alignItems: "center",
    alignSelf: "flex-start",
    paddingTop: 6,
    paddingBottom: 8,
    borderRadius: 12,
  },
  month: { marginTop: -3, textAlign: "center" },
});
