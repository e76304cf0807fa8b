import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { QuoteRow } from "@/components/library/QuoteRow";
import { useSimilarQuotes } from "@/hooks/interpretation/useSimilarQuotes";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function SimilarQuoteList({ quoteId }: { quoteId: string }): ReactNode {
  const navigation = useAppNavigation();
  const quotes = useSimilarQuotes(quoteId);
  return (
    <View role="region" aria-label="Similar quotes" style={styles.list}>
      <AppText role="heading" variant="section">
        Similar quotes
      </AppText>
      {quotes?.map((quote) => (
        <QuoteRow
          key={quote.id}
          quote={quote}
          onPress={() =>
            navigation.isFocused() && navigation.push("QuoteDetail", { quoteId: quote.id })
          }
        />
      ))}
      {!quotes?.length && (
        <AppText color="textSecondary">
          {quotes
            ? "None yet. They appear here as your library grows."
            : "Looking through your library…"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, marginTop: 8 },
});
