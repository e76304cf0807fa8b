import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { DateBadge } from "@/components/DateBadge";
import { Icon } from "@/components/Icon";
import { FavoriteButton } from "@/components/quote/FavoriteButton";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { useTheme } from "@/hooks/ui/useTheme";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import type { Quote } from "@/types/records";
import { QuoteSummary } from "./QuoteSummary";

interface QuoteRowProps extends TouchableProps {
  quote: Quote;
  searchText?: string;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  /** True while the quote is shown beside the list. */
  isOpen?: boolean;
}

export function QuoteRow({
  quote,
  searchText = "",
  isChecked,
  isOpen,
  ...props
}: QuoteRowProps): ReactNode {
  const { palette } = useTheme();
  const isSelecting = isChecked !== undefined;
  const borderColor = (isChecked ?? isOpen) ? palette.primary : palette.surface;
  return (
    <Card style={[styles.card, { borderColor }]}>
      <Touchable
        {...props}
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isChecked}
        style={styles.content}
      >
        {isSelecting ? (
          <View style={styles.checkbox}>
            <Icon
              name={isChecked ? "check-circle" : "circle-outline"}
              size={26}
              color={isChecked ? "primary" : "textSecondary"}
            />
          </View>
        ) : (
          <DateBadge date={new Date(quote.createdAt)} isFocusable={false} />
        )}
        <QuoteSummary quote={quote} searchText={searchText} />
      </Touchable>
      {!isPlaceholderQuote(quote) && (
        <FavoriteButton isPlain quote={quote} iconSize={19} style={styles.star} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  content: { flexDirection: "row", gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  checkbox: { width: 48, minHeight: 52, alignItems: "center", justifyContent: "center" },
  // A sibling of the row's button, so that a screen reader can reach it.
  star: { position: "absolute", right: 0, bottom: 0 },
});
