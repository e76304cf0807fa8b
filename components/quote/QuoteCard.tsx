import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { Tape } from "@/components/Tape";
import type { TextVariant } from "@/constants/typography";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { useDisplayLength } from "@/hooks/quote/useDisplayLength";
import { useTheme } from "@/hooks/ui/useTheme";
import { useTagNames } from "@/hooks/useJournal";
import { getTextAlignment } from "@/services/text/textAlignment";
import type { Quote } from "@/types/records";
import { FavoriteButton } from "./FavoriteButton";
import { QuoteAttribution } from "./QuoteAttribution";

const MAX_SHORT_QUOTE_LENGTH = 60;
const MAX_MEDIUM_QUOTE_LENGTH = 140;

interface QuoteCardProps extends PropsWithChildren {
  quote: Quote;
  /** The form on Today: larger type, more padding and its own star. */
  isFeatured?: boolean;
}

export function QuoteCard({ quote, isFeatured = false, children }: QuoteCardProps): ReactNode {
  const { shadows } = useTheme();
  const openLibrary = useOpenLibrary();
  const displayLength = useDisplayLength(quote.text);
  const tagNames = useTagNames(quote.tagIds);
  return (
    <Card style={isFeatured ? [styles.featuredCard, { boxShadow: shadows.high }] : styles.card}>
      <Tape />
      <AppText
        selectable={!isFeatured}
        variant={isFeatured ? getFeaturedVariant(displayLength) : "quote"}
        style={[{ textAlign: getTextAlignment(quote.text) }, isFeatured && styles.featuredText]}
      >
        {quote.text}
      </AppText>
      <View style={styles.attribution}>
        <QuoteAttribution quote={quote} />
        {isFeatured && <FavoriteButton isPlain quote={quote} iconSize={28} style={styles.star} />}
      </View>
      <ChipGroup>
        {tagNames.map((name) => (
          <Chip
            key={name}
            role="link"
            variant="tag"
            label={name}
            accessibilityHint="Shows quotes with this tag"
            onPress={() => openLibrary({ tagNames: [name] })}
          />
        ))}
      </ChipGroup>
      {children}
    </Card>
  );
}

function getFeaturedVariant(length: number): TextVariant {
  if (length <= MAX_SHORT_QUOTE_LENGTH) return "quoteLarge";
  return length <= MAX_MEDIUM_QUOTE_LENGTH ? "quoteMedium" : "quoteSmall";
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingTop: 28, paddingBottom: 16 },
  featuredCard: { paddingHorizontal: 24, paddingTop: 36, paddingBottom: 20 },
  featuredText: { marginBottom: 8 },
  attribution: { flexDirection: "row", alignItems: "center", marginTop: 4 },
  star: { marginRight: -8 },
});
