import { useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
import type { CapturedQuote } from "@/types/forms";
import type { IncomingShare } from "@/types/scan";
import { isNewQuoteEditor } from "./stackRoutes";
import { useAppNavigation } from "./useAppNavigation";

/** Opens text from another app in Add, and an image in Scan Review. */
export function useIncomingShares(): void {
  const navigation = useAppNavigation();
  const { incomingShares } = useServices();
  const setToast = useSetToast();
  // A share waits while another screen covers Add, because reaching Add would close that screen.
  const isEditorCovered = useNavigationState(({ routes }) =>
    routes.slice(0, -1).some(isNewQuoteEditor),
  );

  useEffect(() => {
    if (isEditorCovered) return;

    function openShare(share: IncomingShare | undefined): void {
      if (!share) return;
      const capture: CapturedQuote | undefined =
        share.type === "text"
          ? { ...splitPastedQuote(share.text), captureMethod: "pasted" }
          : undefined;
      // `navigate` passes the parameter to the editor on top; `push` opens a new one.
      if (navigation.getState().routes.some(isNewQuoteEditor))
        navigation.navigate("QuoteEditor", { capture });
      else navigation.push("QuoteEditor", { capture });
      if (share.type === "image") navigation.push("Scan", { imageUri: share.uri });
    }

    function takeShare(): void {
      incomingShares
        .takeShare()
        .then(openShare, () => setToast({ message: "Couldn’t open what was shared." }));
    }

    takeShare();
    return incomingShares.subscribe(takeShare);
  }, [incomingShares, isEditorCovered, navigation, setToast]);
}
