import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useAlert } from "@/hooks/ui/useAlert";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { getDraftKey } from "@/services/drafts/draftKey";
import { addQuote, getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import { addReflection } from "@/services/journal/operations/reflections";
import { quoteFormSchema } from "@/services/journal/schemas/forms";
import { formatEntryDate } from "@/services/journal/timestamps";
import { formatFullDate } from "@/services/text/formatDate";
import type { Draft, QuoteFormValues } from "@/types/forms";
import type { StackParams } from "@/types/navigation";
import type { Quote } from "@/types/records";
import { type EditorForm, useEditorForm } from "./useEditorForm";
import { type CaptureActions, useQuoteCapture } from "./useQuoteCapture";

const EMPTY_VALUES: QuoteFormValues = {
  text: "",
  author: "",
  source: "",
  sourceLocation: "",
  tagNames: [],
  pendingTagName: "",
  isFavorite: false,
  note: "",
  captureMethod: "typed",
};

interface QuoteEditorModel extends CaptureActions {
  form: EditorForm<QuoteFormValues>;
}

export function useQuoteEditor({ quoteId, capture }: StackParams["QuoteEditor"]): QuoteEditorModel {
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const showAlert = useAlert();
  const { journal, librarySearch } = useSession();
  const setToast = useSetToast();

  function getInitialValues(): QuoteFormValues {
    const quote = quoteId && journal.records.getStored("quote", quoteId)?.data;
    return quote ? { ...EMPTY_VALUES, ...getQuoteFields(journal.records, quote) } : EMPTY_VALUES;
  }

  function showDuplicateAlert(
    { createdAt }: Quote,
    note: string,
  ): Promise<"open" | "save" | undefined> {
    const noteMessage = note ? " Opening it adds your note as a reflection." : "";
    return showAlert({
      title: "Already in your journal",
      message: `You saved this quote on ${formatFullDate(new Date(createdAt))}.${noteMessage}`,
      cancelLabel: "Keep editing",
      choices: [
        { label: "Save anyway", value: "save" },
        { label: "Open it", value: "open" },
      ],
    });
  }

  async function saveDraft(
    { values, baseValues }: Draft<QuoteFormValues>,
    closeEditor: () => void,
  ): Promise<void> {
    const duplicate = quoteId ? undefined : librarySearch.findDuplicate(values.text);
    const choice = duplicate ? await showDuplicateAlert(duplicate, values.note) : "save";

    if (choice === "save") {
      const fields = {
        ...values,
        tagNames: [...values.tagNames, values.pendingTagName].filter(Boolean),
      };
      if (quoteId) await updateQuote(journal, quoteId, { values: fields, baseValues });
      else await addQuote(journal, fields);
      closeEditor();
      setToast({ message: "Quote saved" });
    } else if (choice === "open" && duplicate) {
      const reflection = { body: values.note, entryDate: formatEntryDate(getNow()) };
      if (values.note) await addReflection(journal, duplicate.id, reflection);
      closeEditor();
      navigation.push("QuoteDetail", { quoteId: duplicate.id });
    }
  }

  const draftKey = getDraftKey({ name: "QuoteEditor", params: { quoteId } });
  const form = useEditorForm({ draftKey, schema: quoteFormSchema, getInitialValues, saveDraft });
  return { form, ...useQuoteCapture(form, capture) };
}
