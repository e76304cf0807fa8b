import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Divider } from "@/components/Divider";
import { useServices } from "@/hooks/useServices";
import { getRecordText } from "@/services/journal/deletionMarker";
import { countRemainingDays, type DeletedItem } from "@/services/journal/recentlyDeleted";
import { formatCount } from "@/services/text/formatCount";
import { HighlightedText } from "./HighlightedText";

interface DeletedItemCardProps {
  item: DeletedItem;
  onRestore(): void;
  onErase(): void;
}

export function DeletedItemCard({ item, onRestore, onErase }: DeletedItemCardProps): ReactNode {
  const { record, reflectionCount } = item;
  const dayCount = countRemainingDays(item, useServices().getNow());
  const details = [
    record.type === "quote" ? record.data.author || "Quote" : "Reflection",
    reflectionCount > 0 && formatCount(reflectionCount, "reflection"),
    dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Will be erased soon",
  ];
  return (
    <Column style={styles.row}>
      <Card style={styles.card}>
        <HighlightedText
          variant={record.type === "quote" ? "excerpt" : "body"}
          numberOfLines={3}
          text={getRecordText(record.data)}
        />
        <AppText variant="caption" color="textSecondary" style={styles.details}>
          {details.filter(Boolean).join(" · ")}
        </AppText>
        <Divider />
        <View style={styles.actions}>
          <Button isCompact variant="plain" label="Restore" icon="restore" onPress={onRestore} />
          <Button
            isCompact
            variant="plain"
            label="Erase now"
            labelColor="danger"
            onPress={onErase}
          />
        </View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  card: { paddingHorizontal: 16, paddingTop: 14 },
  details: { marginTop: 4, marginBottom: 12 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -16,
  },
});
