import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorToken } from "@/constants/palettes";
import { TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/ui/useTheme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({
  variant = "body",
  color = "text",
  style,
  ...props
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  return <Text {...props} style={[TEXT_STYLES[variant], { color: palette[color] }, style]} />;
}
