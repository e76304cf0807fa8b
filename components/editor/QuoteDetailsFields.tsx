import { type ReactNode, useState } from "react";
import { RowGroup } from "@/components/RowGroup";
import { TextField } from "@/components/TextField";
import type { EditorForm } from "@/hooks/editor/useEditorForm";
import { listAuthorFacets, listSourceFacets } from "@/services/search/facets";
import type { QuoteFormValues } from "@/types/forms";
import { LastBookChip } from "./LastBookChip";
import { Suggestions } from "./Suggestions";
import { TagsField } from "./TagsField";

const NAME_FIELDS = [
  { name: "author", label: "Author", placeholder: "Who said it", listFacets: listAuthorFacets },
  {
    name: "source",
    label: "Source",
    placeholder: "A book, a talk, a conversation",
    listFacets: listSourceFacets,
  },
] as const;

/** Author, source, page and tags. */
export function QuoteDetailsFields({ form }: { form: EditorForm<QuoteFormValues> }): ReactNode {
  const { values, getError, updateValues } = form;
  // Not cleared on blur, because pressing a suggestion can blur the input first.
  const [lastFocusedName, setLastFocusedName] = useState<keyof QuoteFormValues>();

  return (
    <RowGroup>
      {NAME_FIELDS.map(({ name, listFacets, ...labels }) => {
        const value = values[name];
        const setValue = (text: string): void => updateValues({ [name]: text });
        return (
          <TextField
            key={name}
            {...labels}
            autoCapitalize="words"
            autoCorrect={false}
            value={value}
            error={getError(name)}
            onFocus={() => setLastFocusedName(name)}
            onChangeText={setValue}
          >
            {name === "author" && !values.author && !values.source && (
              <LastBookChip onPick={updateValues} />
            )}
            {name === lastFocusedName && value.trim() !== "" && (
              <Suggestions
                listFacets={listFacets}
                input={value}
                excludedNames={[value]}
                onPick={setValue}
              />
            )}
          </TextField>
        );
      })}
      <TextField
        label="Page"
        placeholder="Page or position"
        keyboardType="numbers-and-punctuation"
        value={values.sourceLocation}
        error={getError("sourceLocation")}
        onFocus={() => setLastFocusedName("sourceLocation")}
        onChangeText={(sourceLocation) => updateValues({ sourceLocation })}
      />
      <TagsField
        form={form}
        isActive={lastFocusedName === "tagNames"}
        onFocus={() => setLastFocusedName("tagNames")}
      />
    </RowGroup>
  );
}
