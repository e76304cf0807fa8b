import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { usePickImage } from "@/hooks/scan/usePickImage";
import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { mergeCapture } from "@/services/capture/mergeCapture";
import { splitPastedQuote } from "@/services/capture/splitPastedQuote";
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
  const pickImage = usePickImage();
  const setToast = useSetToast();

  function applyCapture(capture: CapturedQuote): void {
    updateValues(mergeCapture(values, capture));
    if (values.text.trim() === "") return;
    const replaceText = (): void => updateValues(mergeCapture({ ...values, text: "" }, capture));
    setToast({
      message: "Added after your text",
      action: { label: "Replace instead", onPress: replaceText },
    });
  }

  const takeRouteCapture = useEffectEvent((capture: CapturedQuote) => {
    navigation.setParams({ capture: undefined });
    applyCapture(capture);
  });
  useEffect(() => {
    if (routeCapture) takeRouteCapture(routeCapture);
  }, [routeCapture]);

  return {
    async pasteText() {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      const text = await clipboard.readText();
      if (text.trim()) applyCapture({ ...splitPastedQuote(text), captureMethod: "pasted" });
      else setToast({ message: "The clipboard is empty. Copy a quote first." });
    },
    openCamera: () => navigation.navigate("Scan", {}),
    async pickPhoto() {
      const imageUri = await pickImage();
      if (imageUri) navigation.navigate("Scan", { imageUri });
    },
  };
}
