import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const CHIP_COLORS = {
  tag: { background: "chipBackground", border: "chipBackground", label: "chipText" },
  control: { background: "controlBackground", border: "controlBackground", label: "text" },
  suggestion: { background: "controlBackground", border: "border", label: "text" },
  selected: { background: "primary", border: "primary", label: "onPrimary" },
  theme: { background: "surface", border: "surface", label: "onAiSurface" },
} as const;

interface ChipProps extends TouchableProps {
  label: string;
  variant: keyof typeof CHIP_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  variant,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const { palette } = useTheme();
  const colors = CHIP_COLORS[variant];
  const pillColors = {
    backgroundColor: palette[colors.background],
    borderColor: palette[colors.border],
  };
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={14} color={colors.label} />}
        <AppText variant="captionBold" color={colors.label} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={colors.label} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  // The touch target is taller than the pill, which also spaces wrapped rows.
  target: { maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    marginVertical: 2,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
