import { useDiscardGuard } from "@/hooks/editor/useDiscardGuard";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { useAlert } from "@/hooks/ui/useAlert";
import { useServices } from "@/hooks/useServices";
import { hasCorrections, selectLines } from "@/services/capture/scanReview";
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
  const isCorrected = review !== undefined && hasCorrections(review);
  const allowClose = useDiscardGuard(isCorrected || review?.earlierQuote !== undefined);

  function closeStep(): void {
    if (review && step !== "recognized") showReview(review);
    else navigation.goBack();
  }
  useBackButton(step !== "recognized", closeStep);

  async function confirmReplacement(): Promise<true | undefined> {
    if (!isCorrected) return true;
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
      if (!review || !(await confirmReplacement())) return;
      playHaptic();
      showReview(selectLines(review, selectedIndexes));
    },
    editQuote(changes) {
      if (review) showReview({ ...review, quote: { ...review.quote, ...changes } });
    },
    async retakePage() {
      if (await confirmReplacement()) await requestPage(review?.earlierQuote);
    },
    closeStep,
    confirmQuote() {
      allowClose();
      navigation.popTo("QuoteEditor", { capture: review?.quote }, { merge: true });
    },
  };
}
