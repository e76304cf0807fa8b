import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppTextInput } from "@/components/AppTextInput";
import { Chip, ChipGroup } from "@/components/Chip";
import { Field } from "@/components/Field";
import type { EditorForm } from "@/hooks/editor/useEditorForm";
import { parseTagInput } from "@/services/capture/tagInput";
import { listTagFacets } from "@/services/search/facets";
import type { QuoteFormValues } from "@/types/forms";
import { Suggestions } from "./Suggestions";

interface TagsFieldProps {
  form: EditorForm<QuoteFormValues>;
  isActive: boolean;
  onFocus(): void;
}

export function TagsField({ form, isActive, onFocus }: TagsFieldProps): ReactNode {
  const { tagNames, pendingTagName } = form.values;
  const setInput = (input: string): void => form.updateValues(parseTagInput(tagNames, input));
  const removeTag = (name: string): void =>
    form.updateValues({ tagNames: tagNames.filter((otherName) => otherName !== name) });
  return (
    <Field label="Tags" error={form.getError("pendingTagName")}>
      <ChipGroup>
        {tagNames.map((name) => (
          <Chip
            key={name}
            variant="tag"
            label={name}
            aria-label={`Remove tag ${name}`}
            trailingIcon="close"
            onPress={() => removeTag(name)}
            style={styles.chip}
          />
        ))}
        <AppTextInput
          label="Tags"
          placeholder="Add a tag"
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          value={pendingTagName}
          onFocus={onFocus}
          onChangeText={setInput}
          onSubmitEditing={() => setInput(`${pendingTagName},`)}
          style={styles.input}
        />
      </ChipGroup>
      {isActive && (
        <Suggestions
          listFacets={listTagFacets}
          input={pendingTagName}
          excludedNames={tagNames}
          icon="plus"
          onPick={(name) =>
            form.updateValues({ tagNames: [...tagNames, name], pendingTagName: "" })
          }
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { top: 2 },
  input: { flexGrow: 1, flexBasis: 96 },
});
