import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { useInterpretation } from "@/hooks/interpretation/useInterpretation";
import { InterpretationCard } from "./InterpretationCard";
import { SimilarQuoteList } from "./SimilarQuoteList";

const SUMMARY_REQUIREMENT = "A summary needs at least one reflection.";

interface InterpretationSectionProps {
  quoteId: string;
  hasReflections: boolean;
}

export function InterpretationSection({
  quoteId,
  hasReflections,
}: InterpretationSectionProps): ReactNode {
  const themes = useInterpretation(quoteId, "themes");
  const summary = useInterpretation(quoteId, "summary");
  const buttonProps = {
    isCompact: true,
    variant: "secondary",
    labelColor: "onAiSurface",
    style: styles.button,
  } as const;
  return (
    <View style={styles.section}>
      <InterpretationCard model={themes} />
      <InterpretationCard model={summary} />
      {(themes.status === "failed" || summary.status === "failed") && (
        <Banner isError message="Couldn't generate — try again" />
      )}
      <ButtonGroup>
        <Button
          {...buttonProps}
          label="Generate themes"
          isBusy={themes.status === "generating"}
          onPress={themes.generateOutput}
        />
        <Button
          {...buttonProps}
          label="Summarise reflections"
          accessibilityHint={hasReflections ? undefined : SUMMARY_REQUIREMENT}
          disabled={!hasReflections}
          isBusy={summary.status === "generating"}
          onPress={summary.generateOutput}
        />
      </ButtonGroup>
      {!hasReflections && (
        <AppText variant="caption" color="textSecondary" style={styles.requirement}>
          {SUMMARY_REQUIREMENT}
        </AppText>
      )}
      <SimilarQuoteList quoteId={quoteId} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: 8 },
  button: { paddingHorizontal: 8 },
  requirement: { marginTop: -4, marginRight: 8, textAlign: "right" },
});
