import { MIN_TOUCH_SIZE } from "@/constants/layout";
import {
  createLines,
  getCenterY,
  getHeight,
  getMedian,
  mergeLines,
} from "@/services/scan/lineGeometry";
import type { ImageSize } from "@/types/scan";
import type { TextBlock } from "@/types/textReader";

const MAX_FOCUS_SCALE = 3;
const VIEWPORT_MARGIN = 16;

/** A scale, and the point of the unscaled image to show at the viewport's center. */
export interface ZoomFocus {
  scale: number;
  x: number;
  y: number;
}

/**
 * Fits the width of the selected lines, or else of all lines, to `viewport`. The scale stops where
 * a line is as tall as a touch target.
 */
export function getZoomFocus(
  blocks: TextBlock[],
  selectedIndexes: number[],
  imageSize: ImageSize,
  viewport: ImageSize,
): ZoomFocus {
  const selectedLines = createLines(selectedIndexes.map((index) => blocks[index]));
  const lines = selectedLines.length > 0 ? selectedLines : createLines(blocks);
  const bounds = mergeLines(lines);
  const columnWidth = (bounds.right - bounds.left) * imageSize.width;
  const lineHeight = getMedian(lines.map(getHeight)) * imageSize.height;

  const fitScale = (viewport.width - 2 * VIEWPORT_MARGIN) / columnWidth;
  const scale = Math.max(1, Math.min(fitScale, MIN_TOUCH_SIZE / lineHeight, MAX_FOCUS_SCALE));
  // Keeps the first line in view when the lines are taller than the viewport.
  const maxY = bounds.top * imageSize.height + (viewport.height / 2 - VIEWPORT_MARGIN) / scale;
  return {
    scale,
    x: ((bounds.left + bounds.right) / 2) * imageSize.width,
    y: Math.min(getCenterY(bounds) * imageSize.height, maxY),
  };
}
