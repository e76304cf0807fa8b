import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HighlightedText } from "@/components/library/HighlightedText";
import { useTheme } from "@/hooks/ui/useTheme";
import { useJournal } from "@/hooks/useJournal";

/** The first lines of the quote that a reflection belongs to. */
export function QuoteReference({
  quoteId,
  lineCount,
}: {
  quoteId: string;
  lineCount: number;
}): ReactNode {
  const { palette } = useTheme();
  const text = useJournal((records) => records.getVisibleQuote(quoteId)?.text);
  if (!text) return null;
  return (
    <View style={[styles.reference, { borderColor: palette.accent }]}>
      <HighlightedText
        variant="source"
        color="textSecondary"
        numberOfLines={lineCount}
        text={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reference: { marginVertical: 4, paddingLeft: 12, borderLeftWidth: 3 },
});
