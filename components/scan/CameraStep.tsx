import { type ReactNode, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useCameraAccess } from "@/hooks/scan/useCameraAccess";
import { useServices } from "@/hooks/useServices";
import { Viewfinder } from "./Viewfinder";

interface CameraStepProps {
  onCapture(imageUri: string): void;
  onChoosePhoto(): void;
}

export function CameraStep({ onCapture, onChoosePhoto }: CameraStepProps): ReactNode {
  const { openSystemSettings } = useServices();
  const isGranted = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const photoAction = { label: "Choose a photo", onPress: onChoosePhoto };

  if (isGranted === undefined) return null;
  if (!isGranted) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Keepline uses the camera only to read a page on this device, and Photo and Paste work without it."
        action={{ label: "Open Settings", onPress: openSystemSettings }}
        secondaryAction={photoAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="The camera didn’t respond"
        message="Another app may be using it."
        action={{ label: "Try again", onPress: () => setHasFailed(false) }}
        secondaryAction={photoAction}
      />
    );
  }
  return (
    <Viewfinder
      onCapture={onCapture}
      onChoosePhoto={onChoosePhoto}
      onFailure={() => setHasFailed(true)}
    />
  );
}
