import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import type { ImageSize } from "@/types/scan";
import type { ZoomFocus } from "./getZoomFocus";

const MAX_SCALE = 4;
const BUTTON_ZOOM_SCALE = 2;

interface Transform {
  scale: number;
  x: number;
  y: number;
}

interface ImageZoom {
  gesture: ComposedGesture;
  /** For the image's view, whose transform origin must be its top left corner. */
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Switches between the whole image and a closer view. */
  toggleZoom(): void;
}

/** Centers content that is smaller than the viewport; otherwise leaves no gap at either edge. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  "worklet";
  const freeLength = viewportLength - contentLength;
  return freeLength > 0 ? freeLength / 2 : clamp(offset, freeLength, 0);
}

/** Pinch and pan for an image as wide as `viewport`. It starts at `focus`. */
export function useImageZoom(
  viewport: ImageSize,
  imageHeight: number,
  focus: ZoomFocus,
): ImageZoom {
  const { width, height } = viewport;
  const minScale = Math.min(1, height / imageHeight);

  const createTransform = (scale: number, x: number, y: number): Transform => {
    "worklet";
    return {
      scale,
      x: clampOffset(x, width * scale, width),
      y: clampOffset(y, imageHeight * scale, height),
    };
  };
  const createFocusTransform = (scale: number): Transform =>
    createTransform(scale, width / 2 - focus.x * scale, height / 2 - focus.y * scale);
  const transform = useSharedValue(createFocusTransform(focus.scale));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { scale, x, y } = transform.get();
    const factor = clamp(scale * scaleChange, minScale, MAX_SCALE) / scale;
    transform.set(
      createTransform(
        scale * factor,
        focalX - (focalX - x) * factor,
        focalY - (focalY - y) * factor,
      ),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(createTransform(scale, x + changeX, y + changeY));
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    animatedStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    toggleZoom() {
      const zoomedScale = Math.max(focus.scale, minScale * BUTTON_ZOOM_SCALE);
      const isZoomed = transform.get().scale > minScale;
      transform.set(createFocusTransform(isZoomed ? minScale : zoomedScale));
    },
  };
}
