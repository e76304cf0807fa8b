import type { ReactNode } from "react";
import { DateTimeRow } from "@/components/DateTimeRow";
import { EditorScreen } from "@/components/editor/EditorScreen";
import { LongTextField } from "@/components/editor/LongTextField";
import { QuoteReference } from "@/components/reflections/QuoteReference";
import { RowGroup } from "@/components/RowGroup";
import { useReflectionEditor } from "@/hooks/editor/useReflectionEditor";
import { formatEntryDate, parseEntryDate } from "@/services/journal/timestamps";
import type { RouteProps } from "@/types/navigation";

export function ReflectionEditorScreen({ route }: RouteProps<"ReflectionEditor">): ReactNode {
  const { quoteId, reflectionId } = route.params;
  const form = useReflectionEditor(route.params);
  return (
    <EditorScreen title={reflectionId ? "Edit reflection" : "New reflection"} form={form}>
      <QuoteReference quoteId={quoteId} lineCount={3} />
      <RowGroup>
        <DateTimeRow
          title="Date"
          mode="date"
          value={parseEntryDate(form.values.entryDate)}
          onChange={(date) => form.updateValues({ entryDate: formatEntryDate(date) })}
        />
      </RowGroup>
      <LongTextField
        autoFocus={!form.isDraftRestored}
        label="Reflection"
        placeholder="What does this line mean to you today?"
        minHeight={200}
        value={form.values.body}
        error={form.getError("body")}
        onChangeText={(body) => form.updateValues({ body })}
      />
    </EditorScreen>
  );
}
