import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 88;
// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.08;
const SETTLE_DURATION_MS = 250;

interface SwipeOptions {
  onSwipeLeft(): void;
  onSwipeRight(): void;
  isEnabled?: boolean;
}

interface HorizontalSwipe {
  gesture: PanGesture;
  /** The drag distance in points. It returns to 0 after the release. */
  dragX: SharedValue<number>;
}

export function useHorizontalSwipe(options: SwipeOptions): HorizontalSwipe {
  const { onSwipeLeft, onSwipeRight, isEnabled = true } = options;
  const dragX = useSharedValue(0);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      dragX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * FLICK_SECONDS : 0;
      if (distance < -COMMIT_DISTANCE) scheduleOnRN(onSwipeLeft);
      if (distance > COMMIT_DISTANCE) scheduleOnRN(onSwipeRight);
      dragX.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return { gesture, dragX };
}
