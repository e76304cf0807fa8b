import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ColorToken } from "@/constants/palettes";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  const { palette } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
