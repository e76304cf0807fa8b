import { useEffect, useEffectEvent, useRef } from "react";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { usePickImage } from "@/hooks/scan/usePickImage";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { mergeCapture, replaceWithCapture } from "@/services/capture/mergeCapture";
import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
import { SCAN_DRAFT_KEY } from "@/services/drafts/draftKey";
import type { Toast } from "@/types/controls";
import type { CapturedQuote, QuoteFormValues } from "@/types/forms";
import type { EditorForm } from "./useEditorForm";

export interface CaptureActions {
  pasteText(): Promise<void>;
  openCamera(): void;
  pickPhoto(): Promise<void>;
}

/** Brings text into the form from the clipboard, and from the route's `capture` parameter. */
export function useQuoteCapture(
  { values, updateValues }: EditorForm<QuoteFormValues>,
  routeCapture: CapturedQuote | undefined,
): CaptureActions {
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const { drafts } = useSession();
  const pickImage = usePickImage();
  const setToast = useSetToast();
  const capturesRef = useRef<CapturedQuote[]>([]);
  const replaceToastRef = useRef<Toast>(undefined);

  const replaceText = useEffectEvent((capture: CapturedQuote) =>
    updateValues(replaceWithCapture(values, capture, capturesRef.current)),
  );

  const applyCapture = useEffectEvent((capture: CapturedQuote) => {
    navigation.setParams({ capture: undefined });
    updateValues(mergeCapture(values, capture));
    capturesRef.current.push(capture);
    // The form's own draft now holds a scan that was restored at launch.
    void drafts.setDraft(SCAN_DRAFT_KEY, undefined);
    if (values.text.trim() === "") return;
    replaceToastRef.current = {
      message: "Added after your text",
      action: { label: "Replace instead", onPress: () => replaceText(capture) },
    };
    setToast(replaceToastRef.current);
  });

  useEffect(() => {
    if (routeCapture) applyCapture(routeCapture);
  }, [routeCapture]);

  // The toast's action changes this form, so it closes with the editor.
  useEffect(
    () => () => setToast((toast) => (toast === replaceToastRef.current ? undefined : toast)),
    [setToast],
  );

  return {
    async pasteText() {
      const text = await clipboard.readText();
      if (!text.trim()) return setToast({ message: "The clipboard is empty. Copy a quote first." });
      // `values` can be stale after the read, so the text takes the same route as a scan.
      navigation.setParams({ capture: { ...splitPastedQuote(text), captureMethod: "pasted" } });
    },
    openCamera: () => navigation.navigate("Scan", {}),
    async pickPhoto() {
      const imageUri = await pickImage();
      if (imageUri) navigation.navigate("Scan", { imageUri });
    },
  };
}
