import { useContext } from "react";
import { ActionSheetIOS, type GestureResponderEvent, Keyboard, Platform } from "react-native";
import { SetMenuContext } from "@/context/SetMenuContext";
import { useBlurListener } from "@/hooks/navigation/useBlurListener";
import type { MenuAction } from "@/types/controls";
import { useTheme } from "./useTheme";

type ShowMenu = (pressEvent: GestureResponderEvent, title: string, actions: MenuAction[]) => void;

/** Returns a function that shows an action sheet. On iPad it points at the pressed control. */
export function useActionMenu(): ShowMenu {
  const { isDark } = useTheme();
  const setMenu = useContext(SetMenuContext);
  useBlurListener(() => setMenu(undefined));

  return (pressEvent, title, actions) => {
    Keyboard.dismiss();
    if (Platform.OS !== "ios") return setMenu({ title, actions });
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(({ label }) => label), "Cancel"],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) =>
          isDestructive ? index : [],
        ),
        anchor: Number(pressEvent.nativeEvent.target),
        userInterfaceStyle: isDark ? "dark" : "light",
      },
      (index) => actions[index]?.onPress(),
    );
  };
}
