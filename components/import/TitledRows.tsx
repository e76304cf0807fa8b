import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Row, type RowProps } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";

export function TitledRows({ title, rows }: { title: string; rows: RowProps[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <RowGroup>
        {rows.map((row, index) => (
          <Row key={index} {...row} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 12 },
});
