import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { FavoriteButton } from "@/components/quote/FavoriteButton";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useDisplayLength } from "@/hooks/quote/useDisplayLength";
import { useJournal } from "@/hooks/useJournal";

// Above this length, the card's own star is out of view until the user scrolls.
const MAX_UNSCROLLED_LENGTH = 280;

export function TodayToolbar({ quoteId }: { quoteId: string }): ReactNode {
  const navigation = useAppNavigation();
  const quote = useJournal((records) => records.getLiveQuote(quoteId));
  const isLong = useDisplayLength(quote?.text ?? "") > MAX_UNSCROLLED_LENGTH;
  return (
    <>
      {quote && isLong && <FavoriteButton quote={quote} />}
      <IconButton
        label="Share"
        icon="export-variant"
        onPress={() => navigation.navigate("ShareCard", { quoteId })}
      />
    </>
  );
}
