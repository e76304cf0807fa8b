import { createExcerpt } from "@/services/text/createExcerpt";

export const MARK_HEIGHT = 12;
export const ROW_GAP = 4;
export const CAPTION_FONT_SIZE = 12;
export const LINE_HEIGHT_RATIO = 1.35;

const FONT_SIZES = [26, 22, 18, 16];
const MIN_FONT_SIZE = 14;
/** A font size is used only when the widget's shorter side is this many times larger. */
const MIN_SIDE_TO_FONT_RATIO = 8.5;
const COMPACT_HEIGHT = 140;

// Metrics of Literata, as fractions of the font size.
const CHARACTER_WIDTH_RATIO = 0.5;
const FONT_PADDING_RATIO = 0.25;
/** Characters reserved on each line for the space that wrapping leaves unused. */
const WRAP_LOSS = 4;

export interface WidgetSize {
  width: number;
  height: number;
  /** The user's text size, where 1 is the default. */
  fontScale: number;
}

interface TextLayout {
  excerpt: string;
  fontSize: number;
  maxLines: number;
}

interface WidgetLayout extends TextLayout {
  padding: number;
  isMarkVisible: boolean;
}

/** Estimates the largest font size at which `text` fits, because a widget cannot measure text. */
export function calculateWidgetLayout(text: string, size: WidgetSize): WidgetLayout {
  const { width, height, fontScale } = size;
  const isCompact = height < COMPACT_HEIGHT * fontScale;
  const padding = isCompact ? 12 : 16;
  const markHeight = isCompact ? 0 : MARK_HEIGHT + ROW_GAP;
  const captionHeight = CAPTION_FONT_SIZE * LINE_HEIGHT_RATIO * fontScale + ROW_GAP;
  const textWidth = (width - 2 * padding) / fontScale;
  const textHeight = (height - 2 * padding - markHeight - captionHeight) / fontScale;

  function layOutText(fontSize: number): TextLayout {
    const lineCount = Math.floor((textHeight / fontSize - FONT_PADDING_RATIO) / LINE_HEIGHT_RATIO);
    const maxLines = Math.max(1, lineCount);
    const lineLength = Math.floor(textWidth / (fontSize * CHARACTER_WIDTH_RATIO));
    const capacity = maxLines * lineLength - (maxLines - 1) * WRAP_LOSS;
    return { excerpt: createExcerpt(text, capacity), fontSize, maxLines };
  }

  const maxFontSize = Math.min(width, height) / MIN_SIDE_TO_FONT_RATIO;
  const fittingLayout = FONT_SIZES.filter((fontSize) => fontSize <= maxFontSize)
    .map(layOutText)
    .find(({ excerpt }) => excerpt === text);
  return { ...(fittingLayout ?? layOutText(MIN_FONT_SIZE)), padding, isMarkVisible: !isCompact };
}
