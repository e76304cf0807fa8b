import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { QuoteCard } from "@/components/quote/QuoteCard";
import { useJournal } from "@/hooks/useJournal";
import { useServices } from "@/hooks/useServices";
import { formatCount } from "@/services/text/formatCount";
import { formatRelativeDay } from "@/services/text/formatDate";

export function TodayCard({ quoteId }: { quoteId: string }): ReactNode {
  const { getNow } = useServices();
  const quote = useJournal((records) => records.getLiveQuote(quoteId));
  const reflectionCount = useJournal((records) => records.getReflections(quoteId).length);
  if (!quote) return null;

  return (
    <View>
      <Card style={styles.backSheet} />
      <QuoteCard isFeatured quote={quote}>
        <View style={styles.footer}>
          <Divider />
          <AppText variant="caption" color="textSecondary">
            Saved {formatRelativeDay(new Date(quote.createdAt), getNow())}
            {reflectionCount > 0 && ` · ${formatCount(reflectionCount, "reflection")}`}
          </AppText>
        </View>
      </QuoteCard>
    </View>
  );
}

const styles = StyleSheet.create({
  // Without `maxHeight`, the rotated sheet behind a very long quote would leave the screen.
  backSheet: {
    position: "absolute",
    width: "100%",
    height: "100%",
    maxHeight: 520,
    opacity: 0.6,
    transform: [{ rotate: "-2.5deg" }],
  },
  footer: { gap: 12, marginTop: 12 },
});
