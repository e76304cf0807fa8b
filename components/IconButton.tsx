import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PILL_RADIUS } from "@/constants/layout";
import type { ColorToken } from "@/constants/palettes";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  iconSize?: number;
  color?: ColorToken;
  /** Omits the round background. */
  isPlain?: boolean;
}

export function IconButton({
  label,
  icon,
  iconSize,
  color,
  isPlain = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { palette, shadows } = useTheme();
  const background = { backgroundColor: palette.controlBackground, boxShadow: shadows.low };
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, !isPlain && background, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: PILL_RADIUS },
});
