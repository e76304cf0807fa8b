import { useWindowDimensions } from "react-native";

const MAX_HEIGHT = 480;
// Excludes half of a portrait screen in Android's split-screen mode.
const MIN_WIDTH = 560;

/** True in a window so short that stacked bars would leave almost no height for the content. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= MAX_HEIGHT && width >= MIN_WIDTH;
}
