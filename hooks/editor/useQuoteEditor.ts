import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useAlert } from "@/hooks/ui/useAlert";
import { useSetToast } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";
import { getDraftKey } from "@/services/drafts/draftKey";
import { completeQuote } from "@/services/journal/operations/completeQuote";
import { addQuote, getQuoteFields, updateQuote } from "@/services/journal/operations/quotes";
import { quoteFormSchema } from "@/services/journal/schemas/forms";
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
  const showAlert = useAlert();
  const { journal, librarySearch } = useSession();
  const setToast = useSetToast();

  function getInitialValues(): QuoteFormValues {
    const quote = quoteId && journal.records.getStored("quote", quoteId)?.data;
    return quote ? { ...EMPTY_VALUES, ...getQuoteFields(journal.records, quote) } : EMPTY_VALUES;
  }

  function showDuplicateAlert({ createdAt }: Quote): Promise<"open" | "save" | undefined> {
    return showAlert({
      title: "Already in your journal",
      message: `You saved this quote on ${formatFullDate(new Date(createdAt))}. Opening it adds your note, your tags and any details that it lacks.`,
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
    const choice = duplicate ? await showDuplicateAlert(duplicate) : "save";

    const tagNames = [...values.tagNames, values.pendingTagName].filter(Boolean);
    const fields = { ...values, tagNames };
    if (choice === "save") {
      if (quoteId) await updateQuote(journal, quoteId, { values: fields, baseValues });
      else await addQuote(journal, fields);
      closeEditor();
      setToast({ message: "Quote saved" });
    } else if (choice === "open" && duplicate) {
      await completeQuote(journal, duplicate, fields);
      closeEditor();
      navigation.push("QuoteDetail", { quoteId: duplicate.id });
    }
  }

  const draftKey = getDraftKey({ name: "QuoteEditor", params: { quoteId } });
  const form = useEditorForm({ draftKey, schema: quoteFormSchema, getInitialValues, saveDraft });
  return { form, ...useQuoteCapture(form, capture) };
}
