import { useWindowDimensions } from "react-native";

const REFERENCE_WIDTH = 390;
// A line break counts as this many characters, so that verse gets type in which its lines fit.
const LINE_BREAK_LENGTH = 45;

/** Returns the length of a text that fills as much of a typical phone as `text` does of this one. */
export function useDisplayLength(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const scale = fontScale * Math.max(1, REFERENCE_WIDTH / width);
  const lineBreakCount = text.split("\n").length - 1;
  return (text.length + LINE_BREAK_LENGTH * lineBreakCount) * scale ** 2;
}
