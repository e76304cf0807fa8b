import { useEffect, useRef, useState } from "react";
import { useServices } from "@/hooks/useServices";
import { recognizeImage } from "@/services/capture/recognizeImage";
import { createScanReview, type ScannedPage, type ScanReview } from "@/services/capture/scanReview";
import type { CapturedQuote } from "@/types/forms";
import { usePickImage } from "./usePickImage";

type ImageSource = ScannedPage["captureMethod"];

export interface ScanPages {
  step: "camera" | "reading" | "noText" | "unreadable" | "recognized";
  /** The last recognised page. It outlives a later attempt that fails or is cancelled. */
  review: ScanReview | undefined;
  imageSource: ImageSource;
  showReview(review: ScanReview): void;
  readImage(imageUri: string, source: ImageSource): void;
  /** Opens the camera or the photo picker. */
  requestImage(source: ImageSource): Promise<void>;
  /** Requests an image from the last source. Its text follows `earlierQuote`. */
  requestPage(earlierQuote: CapturedQuote | undefined): Promise<void>;
}

/** Takes each image from its source, through recognition, to a review. */
export function useScanPages(initialImageUri: string | undefined): ScanPages {
  const services = useServices();
  const pickImage = usePickImage();
  const [step, setStep] = useState<ScanPages["step"]>(initialImageUri ? "reading" : "camera");
  const [input, setInput] = useState<{ uri?: string; source: ImageSource }>({
    uri: initialImageUri,
    source: initialImageUri ? "photo" : "camera",
  });
  const [review, setReview] = useState<ScanReview>();
  const earlierQuoteRef = useRef<CapturedQuote>(undefined);

  useEffect(() => {
    if (!input.uri) return;
    let isCancelled = false;
    void recognizeImage(services, input.uri).then((result) => {
      if (!isCancelled) setStep(result.outcome);
      if (result.outcome !== "recognized") return;
      const page = { image: result.image, blocks: result.blocks, captureMethod: input.source };
      if (isCancelled) void services.scanImages.deleteImage(page.image.uri);
      else setReview(createScanReview(page, earlierQuoteRef.current));
    });
    return () => {
      isCancelled = true;
    };
  }, [services, input]);

  const shownImageUri = review?.page.image.uri;
  useEffect(() => {
    if (shownImageUri) return () => void services.scanImages.deleteImage(shownImageUri);
  }, [services, shownImageUri]);

  function readImage(uri: string, source: ImageSource): void {
    setStep("reading");
    setInput({ uri, source });
  }

  async function requestImage(source: ImageSource): Promise<void> {
    if (source === "camera") return setStep("camera");
    const uri = await pickImage();
    if (uri) readImage(uri, source);
  }

  return {
    step,
    review,
    imageSource: input.source,
    showReview(changedReview) {
      setReview(changedReview);
      setStep("recognized");
      // Cancels a recognition in progress.
      setInput({ source: changedReview.page.captureMethod });
    },
    readImage,
    requestImage,
    requestPage(earlierQuote) {
      earlierQuoteRef.current = earlierQuote;
      return requestImage(input.source);
    },
  };
}
