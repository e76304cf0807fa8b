import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useTheme } from "@/hooks/ui/useTheme";
import { useJournal, useTagNames } from "@/hooks/useJournal";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import { findHiddenPassage } from "@/services/search/matchRange";
import { formatCount } from "@/services/text/formatCount";
import type { Quote } from "@/types/records";
import { HighlightedText } from "./HighlightedText";

/** The excerpt, matching passage, author, first tag and reflection count of a row. */
export function QuoteSummary({
  quote,
  searchText,
}: {
  quote: Quote;
  searchText: string;
}): ReactNode {
  const { palette } = useTheme();
  const reflections = useJournal((records) => records.getReflections(quote.id));
  const [tagName] = useTagNames(quote.tagIds);
  const passage = searchText ? findHiddenPassage(quote, reflections, searchText) : undefined;
  const isPlaceholder = isPlaceholderQuote(quote);
  return (
    <View style={styles.summary}>
      <HighlightedText
        variant={isPlaceholder ? "source" : "excerpt"}
        color={isPlaceholder ? "textSecondary" : "text"}
        numberOfLines={2}
        text={quote.text}
        searchText={searchText}
      />
      {passage && (
        <View style={[styles.passage, { borderColor: palette.border }]}>
          <HighlightedText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            text={passage}
            searchText={searchText}
          />
        </View>
      )}
      <View style={styles.details}>
        <AppText variant="caption" color="chipText" numberOfLines={1} style={styles.byline}>
          <HighlightedText
            variant="captionBold"
            color="textSecondary"
            text={quote.author ?? ""}
            searchText={searchText}
          />
          {quote.author && tagName ? "\u2002" : ""}
          {tagName && <Text>#{tagName}</Text>}
        </AppText>
        {reflections.length > 0 && (
          <View
            collapsable={false}
            role="img"
            aria-label={formatCount(reflections.length, "reflection")}
            style={styles.count}
          >
            <Icon name="comment-text-outline" size={15} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {reflections.length}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: "space-between", gap: 4 },
  passage: { paddingLeft: 8, borderLeftWidth: 2 },
  // The right padding leaves room for the row's star.
  details: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 20, paddingRight: 26 },
  byline: { flex: 1, textAlign: "left" },
  count: { flexDirection: "row", alignItems: "center", gap: 3 },
});
