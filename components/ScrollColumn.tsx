import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { Column } from "./Column";

// Leaves room for a row of suggestions between the focused input and the keyboard.
const KEYBOARD_CLEARANCE = 80;

/** A scrolling column that keeps the focused input above the keyboard. */
export function ScrollColumn({
  children,
  paddingTop = 16,
}: PropsWithChildren<{ paddingTop?: number }>): ReactNode {
  const paddingBottom = useBottomInset() + 24;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      <Column style={[styles.column, { paddingTop, paddingBottom }]}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
});
