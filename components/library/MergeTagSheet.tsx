import { type ReactNode, useCallback } from "react";
import { Sheet } from "@/components/Sheet";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { listTagFacets } from "@/services/search/facets";
import { FacetPicker } from "./FacetPicker";
import type { TagSheetProps } from "./RenameTagSheet";

export function MergeTagSheet({ tagName, onSubmit, onClose }: TagSheetProps): ReactNode {
  const listOtherTags = useCallback(
    (records: JournalRecords) => listTagFacets(records).filter(({ name }) => name !== tagName),
    [tagName],
  );
  return (
    <Sheet title={`Merge “${tagName}” into`} onClose={onClose}>
      <FacetPicker
        noun="other tags"
        listFacets={listOtherTags}
        onPick={(name) => onSubmit(tagName, name)}
      />
    </Sheet>
  );
}
