import { useActionSheet } from "@expo/react-native-action-sheet";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createElement } from "react";
import { type GestureResponderEvent, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_RADIUS, MAX_CONTENT_WIDTH } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import type { MenuAction } from "@/types/controls";
import { useTheme } from "./useTheme";

type ShowMenu = (pressEvent: GestureResponderEvent, title: string, actions: MenuAction[]) => void;

/** Returns a function that shows an action sheet. On iPad it points at the pressed control. */
export function useActionMenu(): ShowMenu {
  const { showActionSheetWithOptions } = useActionSheet();
  const { palette, isDark } = useTheme();
  const insets = useSafeAreaInsets();

  return (pressEvent, title, actions) => {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), "Cancel"],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) =>
          isDestructive ? index : [],
        ),
        anchor: Number(pressEvent.nativeEvent.target),
        userInterfaceStyle: isDark ? "dark" : "light",
        // The remaining options apply to Android, where the library draws the sheet.
        icons: [...actions, { icon: "close", isDestructive: false } as const].map((action) =>
          createElement(MaterialCommunityIcons, {
            name: action.icon,
            size: 22,
            color: action.isDestructive ? palette.danger : palette.primary,
          }),
        ),
        destructiveColor: palette.danger,
        textStyle: { ...TEXT_STYLES.body, color: palette.text },
        titleTextStyle: { ...TEXT_STYLES.section, color: palette.text },
        containerStyle: {
          alignSelf: "center",
          width: "100%",
          maxWidth: MAX_CONTENT_WIDTH,
          padding: 8,
          paddingBottom: insets.bottom + 8,
          borderTopLeftRadius: HEADER_RADIUS,
          borderTopRightRadius: HEADER_RADIUS,
          backgroundColor: palette.surface,
        },
      },
      (index = actions.length) => actions[index]?.onPress(),
    );
  };
}
