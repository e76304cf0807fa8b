import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/Chip";
import { useJournalQuery } from "@/hooks/useJournal";
import { findLatestSourcedQuote } from "@/services/journal/latestSourcedQuote";

interface LastBookChipProps {
  onPick(book: { author: string; source: string }): void;
}

/** Fills the author and source of the last saved book with one tap. */
export function LastBookChip({ onPick }: LastBookChipProps): ReactNode {
  const { author = "", source } = useJournalQuery(findLatestSourcedQuote) ?? {};
  if (!source) return null;
  return (
    <ChipGroup>
      <Chip
        variant="suggestion"
        icon="book-open-variant"
        label={`Same book: ${source}`}
        onPress={() => onPick({ author, source })}
      />
    </ChipGroup>
  );
}
