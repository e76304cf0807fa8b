import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { FavoriteButton } from "@/components/quote/FavoriteButton";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useJournal } from "@/hooks/useJournal";

// Above this length, the card's own star is below the fold on a phone.
const MAX_UNSCROLLED_LENGTH = 280;

export function TodayToolbar({ quoteId }: { quoteId: string }): ReactNode {
  const navigation = useAppNavigation();
  const quote = useJournal((records) => records.getLiveQuote(quoteId));
  return (
    <>
      {quote && quote.text.length > MAX_UNSCROLLED_LENGTH && <FavoriteButton quote={quote} />}
      <IconButton
        label="Share"
        icon="export-variant"
        onPress={() => navigation.navigate("ShareCard", { quoteId })}
      />
    </>
  );
}
