import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Reflection } from "@/types/records";
import { ReflectionEntry } from "./ReflectionEntry";

interface ReflectionsSectionProps {
  reflections: readonly Reflection[];
  onAdd(): void;
}

export function ReflectionsSection({ reflections, onAdd }: ReflectionsSectionProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View role="region" aria-label="Reflections">
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          Reflections
        </AppText>
        <Button isCompact label="Add reflection" icon="plus" onPress={onAdd} />
      </View>
      {reflections.map((reflection, index) => (
        <ReflectionEntry
          key={reflection.id}
          reflection={reflection}
          isLast={index === reflections.length - 1}
        />
      ))}
      {reflections.length === 0 && (
        <View style={[styles.emptyNote, { borderColor: palette.border }]}>
          <AppText variant="source" color="textSecondary" style={styles.emptyText}>
            No reflections yet. What does this line mean to you today?
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    marginTop: 4,
    marginBottom: 12,
  },
  emptyNote: { padding: 20, borderWidth: 2, borderStyle: "dashed", borderRadius: CARD_RADIUS },
  emptyText: { textAlign: "center" },
});
