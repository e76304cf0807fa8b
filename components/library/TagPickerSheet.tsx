import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useSession } from "@/hooks/useSession";
import { getTagNameError } from "@/services/journal/schemas/tag";
import { listTagFacets } from "@/services/search/facets";
import { FacetPicker } from "./FacetPicker";

interface TagPickerSheetProps {
  /** Receives the name of an existing tag, or a new valid name. */
  onPick(name: string): void;
  onClose(): void;
}

export function TagPickerSheet({ onPick, onClose }: TagPickerSheetProps): ReactNode {
  const { journal } = useSession();

  function pickName(name: string): void {
    onClose();
    onPick(name);
  }

  function renderNewTag(searchText: string): ReactNode {
    const name = searchText.trim();
    if (name === "" || journal.records.getTagGroup(name)) return null;
    const error = getTagNameError(name);
    if (error) return <Banner isError message={error} />;
    return <Button icon="plus" label={`New tag “${name}”`} onPress={() => pickName(name)} />;
  }

  return (
    <Sheet title="Add a tag" onClose={onClose}>
      <FacetPicker
        noun="tags"
        searchLabel="Find or create a tag"
        listFacets={listTagFacets}
        onPick={pickName}
        renderFooter={renderNewTag}
      />
    </Sheet>
  );
}
