import type { CameraViewProps } from "expo-camera";
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from "react";
import { useServices } from "@/hooks/useServices";
import type { FakeScanImages } from "@/test/fakeScanImages";

/** Replaces expo-camera's view. Each picture is a temporary image of `FakeScanImages`. */
export function FakeCameraView({ ref, onCameraReady }: CameraViewProps & { ref?: Ref<unknown> }) {
  const scanImages = useServices().scanImages as FakeScanImages;
  const reportReady = useEffectEvent(() => onCameraReady?.());

  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: scanImages.createTemporaryImage() }),
  }));
  return null;
}
