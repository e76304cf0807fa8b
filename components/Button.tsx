import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { BUTTON_HEIGHT, PILL_RADIUS } from "@/constants/layout";
import type { ColorToken } from "@/constants/palettes";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = { primary: "onPrimary", secondary: "text", plain: "primary" } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  labelColor?: ColorToken;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  labelColor = LABEL_COLORS[variant],
  icon,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { palette, shadows } = useTheme();
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        variant === "primary" && { backgroundColor: palette.primary },
        variant === "secondary" && {
          backgroundColor: palette.controlBackground,
          boxShadow: shadows.low,
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={labelColor} />}
      <AppText variant={isCompact ? "control" : "bodyBold"} color={labelColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={labelColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  regular: { minHeight: BUTTON_HEIGHT, gap: 8, paddingHorizontal: 14 },
  compact: { gap: 6, paddingHorizontal: 16 },
  label: { flexShrink: 1, textAlign: "center" },
});
