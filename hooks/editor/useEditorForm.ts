import { useForm, useStore } from "@tanstack/react-form";
import { useMemo, useState } from "react";
import type { z } from "zod";
import { useCloseScreen } from "@/hooks/navigation/useCloseScreen";
import { useSetToast } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { Draft } from "@/types/forms";
import { useDiscardGuard } from "./useDiscardGuard";
import { useStoredDraft } from "./useStoredDraft";

interface EditorFormOptions<Values> {
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  /** Read once: a record that changes while the editor is open never replaces typed text. */
  getInitialValues(): Values;
  /** Stores the valid draft, then calls `closeEditor`. A rejection keeps the editor open. */
  saveDraft(draft: Draft<Values>, closeEditor: () => void): Promise<void>;
}

export interface EditorForm<Values> {
  values: Values;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** True when the editor opened with a draft from an earlier launch. */
  isDraftRestored: boolean;
  getError(name: keyof Values & string): string | undefined;
  updateValues(changes: Partial<Values>): void;
  submitForm(): void;
}

/** The state that the quote and reflection editors share: validation, draft and discard guard. */
export function useEditorForm<Values extends object>(
  options: EditorFormOptions<Values>,
): EditorForm<Values> {
  const { draftKey, schema, getInitialValues, saveDraft } = options;
  const closeScreen = useCloseScreen();
  const setToast = useSetToast();
  const runOnce = useSingleFlight();
  const { drafts } = useSession();
  const [restoredDraft] = useState(() => drafts.getDraft<Values>(draftKey));
  const [baseValues] = useState(() => restoredDraft?.baseValues ?? getInitialValues());
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const form = useForm({
    defaultValues: restoredDraft?.values ?? baseValues,
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmitMeta: { closeEditor: closeScreen },
    onSubmitInvalid({ value }) {
      // The field and its own message can be scrolled out of view.
      setToast({ message: `Not saved. ${schema.safeParse(value).error?.issues[0].message}` });
    },
    async onSubmit({ value, meta }) {
      setHasSaveFailed(false);
      await saveDraft({ values: schema.parse(value), baseValues }, meta.closeEditor).catch(() =>
        setHasSaveFailed(true),
      );
    },
  });
  const { values, errorMap, isSubmitting, submissionAttempts } = useStore(
    form.store,
    (state) => state,
  );

  const draft = useMemo(
    () =>
      JSON.stringify(values) === JSON.stringify(baseValues) ? undefined : { values, baseValues },
    [values, baseValues],
  );
  const removeDraft = useStoredDraft(draftKey, draft);
  const allowClose = useDiscardGuard(draft !== undefined, removeDraft);

  function closeEditor(): void {
    removeDraft();
    allowClose();
    closeScreen();
  }

  return {
    values,
    isSaving: isSubmitting,
    hasSaveFailed,
    isDraftRestored: restoredDraft !== undefined,
    // An empty field is an error only after an attempt to save.
    getError: (name) =>
      values[name] !== "" || submissionAttempts > 0
        ? errorMap.onChange?.[name]?.[0].message
        : undefined,
    updateValues(changes) {
      for (const [name, value] of Object.entries(changes)) form.setFieldValue(name, value as never);
    },
    submitForm: () => runOnce(() => form.handleSubmit({ closeEditor })),
  };
}
