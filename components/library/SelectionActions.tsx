import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import type { QuoteSelection } from "@/hooks/library/useQuoteSelection";
import { TagPickerSheet } from "./TagPickerSheet";

export function SelectionActions({ selection }: { selection: QuoteSelection }): ReactNode {
  const [isTagPickerOpen, setIsTagPickerOpen] = useState(false);
  const buttonProps = {
    isCompact: true,
    variant: "secondary",
    disabled: selection.selectedCount === 0,
    style: { paddingHorizontal: 8 },
  } as const;
  return (
    <>
      <ButtonGroup>
        <Button
          {...buttonProps}
          label={selection.isAllFavorite ? "Unfavorite" : "Favorite"}
          icon="star-outline"
          onPress={selection.toggleFavorites}
        />
        <Button
          {...buttonProps}
          label="Tag"
          icon="tag-outline"
          onPress={() => setIsTagPickerOpen(true)}
        />
        <Button
          {...buttonProps}
          label="Delete"
          icon="trash-can-outline"
          labelColor="danger"
          onPress={selection.deleteSelected}
        />
      </ButtonGroup>
      {isTagPickerOpen && (
        <TagPickerSheet onPick={selection.addTag} onClose={() => setIsTagPickerOpen(false)} />
      )}
    </>
  );
}
