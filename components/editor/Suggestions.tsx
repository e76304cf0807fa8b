import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { useJournalQuery } from "@/hooks/useJournal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { suggestNames } from "@/services/search/facets";
import { normalizeText } from "@/services/text/normalizeText";
import type { IconName } from "@/types/controls";
import type { Facet } from "@/types/library";

const MAX_SUGGESTIONS = 6;

interface SuggestionsProps {
  listFacets(records: JournalRecords): Facet[];
  input: string;
  /** Names that the form already holds. */
  excludedNames: string[];
  icon?: IconName;
  onPick(name: string): void;
}

export function Suggestions({
  listFacets,
  input,
  excludedNames,
  icon,
  onPick,
}: SuggestionsProps): ReactNode {
  const excludedKeys = excludedNames.map(normalizeText);
  const facets = useJournalQuery(listFacets).filter(
    ({ searchKey }) => !excludedKeys.includes(searchKey),
  );
  const names = suggestNames(facets, input).slice(0, MAX_SUGGESTIONS);
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {names.map((name) => (
        <Chip
          key={name}
          variant="suggestion"
          label={name}
          aria-label={`Use ${name}`}
          icon={icon}
          onPress={() => onPick(name)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 4 },
  chip: { maxWidth: 240 },
});
