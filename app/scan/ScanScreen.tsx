import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { FormScreen } from "@/components/FormScreen";
import { LoadingState } from "@/components/LoadingState";
import { CameraStep } from "@/components/scan/CameraStep";
import { ReviewStep } from "@/components/scan/ReviewStep";
import { useScanScreen } from "@/hooks/scan/useScanScreen";
import type { RouteProps } from "@/types/navigation";

const FAILURES = {
  noText: {
    icon: "text-search",
    title: "No text found — try again or type it.",
    message: "A sharp, well-lit picture of printed text works best.",
  },
  unreadable: {
    icon: "image-broken-variant",
    title: "Couldn’t read this image",
    message: "It may be damaged or in an unusual format. Nothing you wrote has changed.",
  },
} as const;

export function ScanScreen({ route }: RouteProps<"Scan">): ReactNode {
  const scan = useScanScreen(route.params.imageUri);
  const { step, review, imageSource, readImage, requestImage, closeStep } = scan;

  if (step === "recognized") return review && <ReviewStep scan={scan} review={review} />;
  return (
    <FormScreen title={step === "camera" ? "Scan a page" : "Scan review"} onClose={closeStep}>
      {step === "camera" && (
        <CameraStep
          onCapture={(uri) => readImage(uri, "camera")}
          onChoosePhoto={() => requestImage("photo")}
        />
      )}
      {step === "reading" && (
        <LoadingState
          icon="text-recognition"
          title="Reading the text…"
          message="The picture stays on this device."
        />
      )}
      {(step === "noText" || step === "unreadable") && (
        <EmptyState
          isAnnounced
          {...FAILURES[step]}
          action={{ label: "Try again", onPress: () => requestImage(imageSource) }}
          secondaryAction={{ label: review ? "Back to my text" : "Type it", onPress: closeStep }}
        />
      )}
    </FormScreen>
  );
}
