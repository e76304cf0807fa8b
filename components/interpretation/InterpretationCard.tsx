import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { CARD_RADIUS } from "@/constants/layout";
import type { InterpretationModel } from "@/hooks/interpretation/useInterpretation";
import { useTheme } from "@/hooks/ui/useTheme";

export function InterpretationCard({ model }: { model: InterpretationModel }): ReactNode {
  const { palette } = useTheme();
  const { interpretation, isOutdated, hasTag, deleteOutput, confirmThemeTag } = model;
  if (!interpretation) return null;

  const { kind, content, themes = [] } = interpretation;
  return (
    <View
      role="region"
      aria-label={`AI ${kind}`}
      style={[styles.card, { backgroundColor: palette.aiSurface }]}
    >
      <View style={styles.header}>
        <Icon name="creation-outline" size={16} color="onAiSurface" />
        <View style={styles.labels}>
          <AppText variant="captionBold" color="onAiSurface">
            AI Interpretation
          </AppText>
          {isOutdated && (
            <AppText variant="caption" color="onAiSurface">
              may be outdated
            </AppText>
          )}
        </View>
        <IconButton
          isPlain
          label={`Delete AI ${kind}`}
          icon="trash-can-outline"
          iconSize={19}
          color="onAiSurface"
          onPress={deleteOutput}
        />
      </View>
      {themes.length > 0 ? (
        <ChipGroup>
          {themes.map((theme) => (
            <Chip
              key={theme}
              variant="theme"
              icon={hasTag(theme) ? "check" : "plus"}
              label={theme}
              accessibilityHint="Offers to add it as a tag"
              onPress={() => confirmThemeTag(theme)}
            />
          ))}
        </ChipGroup>
      ) : (
        <AppText selectable>{content}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16, borderRadius: CARD_RADIUS },
  header: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: -12 },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    marginRight: -8,
  },
});
