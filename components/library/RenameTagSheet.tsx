import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { getTagNameError } from "@/services/journal/schemas/tag";

export interface TagSheetProps {
  tagName: string;
  onSubmit(tagName: string, newName: string): void;
  onClose(): void;
}

export function RenameTagSheet({ tagName, onSubmit, onClose }: TagSheetProps): ReactNode {
  const [input, setInput] = useState(tagName);
  const error = getTagNameError(input.trim());

  function submitName(): void {
    if (!error) onSubmit(tagName, input.trim());
  }

  return (
    <Sheet title="Rename tag" onClose={onClose}>
      <RowGroup>
        <TextField
          autoFocus
          label="Name"
          autoCapitalize="none"
          returnKeyType="done"
          value={input}
          error={error}
          onChangeText={setInput}
          onSubmitEditing={submitName}
        />
      </RowGroup>
      <Button label="Save" disabled={error !== undefined} onPress={submitName} />
    </Sheet>
  );
}
