import { type PropsWithChildren, type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { SetMenuContext } from "@/context/SetMenuContext";
import type { Menu, MenuAction } from "@/types/controls";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

/** Draws the menus of `useActionMenu` on Android, which has no action sheet of its own. */
export function MenuSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [menu, setMenu] = useState<Menu>();

  function runAction(action: MenuAction): void {
    setMenu(undefined);
    action.onPress();
  }

  return (
    <SetMenuContext value={setMenu}>
      {children}
      {menu && (
        <Sheet title={menu.title} onClose={() => setMenu(undefined)}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <RowGroup>
              {menu.actions.map((action) => {
                const color = action.isDestructive ? "danger" : undefined;
                return (
                  <Touchable key={action.label} onPress={() => runAction(action)}>
                    <Row
                      icon={action.icon}
                      iconColor={color}
                      title={action.label}
                      titleColor={color}
                    />
                  </Touchable>
                );
              })}
            </RowGroup>
          </ScrollView>
        </Sheet>
      )}
    </SetMenuContext>
  );
}
