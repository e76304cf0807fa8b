import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { getDraftKey } from "@/services/drafts/draftKey";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { reflectionFormSchema } from "@/services/journal/schemas/forms";
import { formatEntryDate } from "@/services/journal/timestamps";
import type { ReflectionFields } from "@/types/forms";
import type { StackParams } from "@/types/navigation";
import { type EditorForm, useEditorForm } from "./useEditorForm";

export function useReflectionEditor(
  params: StackParams["ReflectionEditor"],
): EditorForm<ReflectionFields> {
  const { quoteId, reflectionId } = params;
  const { getNow } = useServices();
  const { journal } = useSession();

  return useEditorForm({
    draftKey: getDraftKey({ name: "ReflectionEditor", params }),
    schema: reflectionFormSchema,
    getInitialValues() {
      const reflection =
        reflectionId && journal.records.getStored("reflection", reflectionId)?.data;
      return reflection
        ? { body: reflection.body, entryDate: reflection.entryDate }
        : { body: "", entryDate: formatEntryDate(getNow()) };
    },
    async saveDraft(draft, closeEditor) {
      if (reflectionId) await updateReflection(journal, reflectionId, draft);
      else await addReflection(journal, quoteId, draft.values);
      closeEditor();
    },
  });
}
