import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card with a divider between each two children. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { marginTop: 4, marginHorizontal: 4 },
  card: { paddingHorizontal: 16, paddingVertical: 4 },
});
