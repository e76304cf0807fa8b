import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorToken } from "@/constants/palettes";
import type { IconName } from "@/types/controls";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface RowProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  titleColor?: ColorToken;
  description?: string;
}

/** An icon, a title and a description, with `children` at the trailing edge. */
export function Row({
  icon,
  iconColor = "primary",
  title,
  titleColor,
  description,
  children,
}: PropsWithChildren<RowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText color={titleColor}>{title}</AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52 },
  texts: { flex: 1, paddingVertical: 8 },
});
