import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ButtonRow } from "./ButtonRow";
import type { RowProps } from "./Row";

export function ExpandableRow({ children, ...rowProps }: PropsWithChildren<RowProps>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ButtonRow
        {...rowProps}
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 12 },
});
