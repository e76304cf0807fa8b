import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/ui/useTheme";

export function Divider(): ReactNode {
  const { palette } = useTheme();
  return <View style={{ height: 1, backgroundColor: palette.border }} />;
}
