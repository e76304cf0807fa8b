import { useState } from "react";
import { useAlert } from "@/hooks/ui/useAlert";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useReportWrite, useSetToast } from "@/hooks/ui/useToast";
import { useJournal, useTagNames } from "@/hooks/useJournal";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import {
  deleteInterpretation,
  generateInterpretation,
  getInterpretation,
} from "@/services/interpretation/interpretations";
import { isInterpretationOutdated } from "@/services/interpretation/interpretationSource";
import { addTagToQuotes } from "@/services/journal/operations/tags";
import { getTagNameError } from "@/services/journal/schemas/tag";
import { hasTagName } from "@/services/journal/tagGroups";
import type { AIInterpretation } from "@/types/records";

export interface InterpretationModel {
  interpretation: AIInterpretation | undefined;
  isOutdated: boolean;
  status: "idle" | "generating" | "generated" | "failed";
  generateOutput(): void;
  deleteOutput(): void;
  hasTag(theme: string): boolean;
  confirmThemeTag(theme: string): Promise<void>;
}

/** The generated text of one kind for one quote. */
export function useInterpretation(
  quoteId: string,
  kind: AIInterpretation["kind"],
): InterpretationModel {
  const { localModel } = useServices();
  const showAlert = useAlert();
  const { journal } = useSession();
  const reportWrite = useReportWrite();
  const setToast = useSetToast();
  const [status, setStatus] = useState<InterpretationModel["status"]>("idle");
  const interpretation = useJournal((records) => getInterpretation(records, quoteId, kind));
  const tagNames = useTagNames(
    useJournal((records) => records.getLiveQuote(quoteId)?.tagIds) ?? [],
  );
  const hasTag = (theme: string): boolean => hasTagName(tagNames, theme);
  useAnnouncement(status === "generated" ? interpretation?.content : undefined);

  return {
    interpretation,
    isOutdated: useJournal(
      (records) =>
        interpretation !== undefined && isInterpretationOutdated(records, interpretation),
    ),
    status,
    hasTag,
    generateOutput() {
      setStatus("generating");
      generateInterpretation({ journal, localModel }, quoteId, kind).then(
        () => setStatus("generated"),
        () => setStatus("failed"),
      );
    },
    deleteOutput() {
      if (interpretation) void reportWrite(deleteInterpretation(journal, interpretation.id));
    },
    async confirmThemeTag(theme) {
      if (hasTag(theme)) return setToast({ message: "This quote already has that tag." });
      // An imported theme can be longer than a tag.
      const error = getTagNameError(theme);
      if (error) return setToast({ message: error });
      const isConfirmed = await showAlert({
        title: `Add “${theme}” as a tag?`,
        message: "You can then find this quote by that tag.",
        cancelLabel: "Cancel",
        choices: [{ label: "Add tag", value: true }],
      });
      if (isConfirmed)
        await reportWrite(addTagToQuotes(journal, [quoteId], theme), { message: "Tag added" });
    },
  };
}
