import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons that share a row, and wrap when their labels need the room. */
export function ButtonGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.group}>
      {Children.map(children, (button) => button && <View style={styles.item}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  item: { flexGrow: 1, maxWidth: "100%" },
});
