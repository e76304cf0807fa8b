import { useMemo, useState } from "react";
import { useDiscardGuard } from "@/hooks/editor/useDiscardGuard";
import { useStoredDraft } from "@/hooks/editor/useStoredDraft";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { useAlert } from "@/hooks/ui/useAlert";
import { useServices } from "@/hooks/useServices";
import { hasCorrections, selectLines, type ScannedPage } from "@/services/capture/scanReview";
import { SCAN_DRAFT_KEY } from "@/services/drafts/draftKey";
import type { CapturedQuote } from "@/types/forms";
import { type ScanPages, useScanPages } from "./useScanPages";

export interface ScanScreenModel extends ScanPages {
  changeSelection(selectedIndexes: number[]): Promise<void>;
  editQuote(changes: Partial<CapturedQuote>): void;
  retakePage(): Promise<void>;
  /** Returns to the last review from a later step, or else leaves the screen. */
  closeStep(): void;
  confirmQuote(): void;
}

export function useScanScreen(initialImageUri: string | undefined): ScanScreenModel {
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const showAlert = useAlert();
  const pages = useScanPages(initialImageUri);
  const { step, review, showReview, requestPage } = pages;
  // The page whose author or source the user corrected. Only a retake replaces those fields.
  const [attributedPage, setAttributedPage] = useState<ScannedPage>();
  const isTextCorrected = review !== undefined && hasCorrections(review);
  const isCorrected = isTextCorrected || (review !== undefined && review.page === attributedPage);
  const unsavedQuote = isCorrected || review?.earlierQuote ? review.quote : undefined;
  const draft = useMemo(
    () => unsavedQuote && { values: unsavedQuote, baseValues: unsavedQuote },
    [unsavedQuote],
  );
  const removeDraft = useStoredDraft(SCAN_DRAFT_KEY, draft);
  const allowClose = useDiscardGuard(draft !== undefined, removeDraft);

  function closeStep(): void {
    if (review && step !== "recognized") showReview(review);
    else navigation.goBack();
  }
  useBackButton(step !== "recognized", closeStep);

  async function confirmReplacement(losesCorrections: boolean): Promise<true | undefined> {
    if (!losesCorrections) return true;
    return showAlert({
      title: "Replace your corrections?",
      message: "This takes the text from the image again, without the changes you typed.",
      cancelLabel: "Keep my text",
      choices: [{ label: "Replace", value: true, isDestructive: true }],
    });
  }

  return {
    ...pages,
    async changeSelection(selectedIndexes) {
      if (!review || !(await confirmReplacement(isTextCorrected))) return;
      playHaptic();
      showReview(selectLines(review, selectedIndexes));
    },
    editQuote(changes) {
      if (!review) return;
      if (changes.text === undefined) setAttributedPage(review.page);
      showReview({ ...review, quote: { ...review.quote, ...changes } });
    },
    async retakePage() {
      if (await confirmReplacement(isCorrected)) await requestPage(review?.earlierQuote);
    },
    closeStep,
    confirmQuote() {
      removeDraft();
      allowClose();
      navigation.popTo("QuoteEditor", { capture: review?.quote }, { merge: true });
    },
  };
}
