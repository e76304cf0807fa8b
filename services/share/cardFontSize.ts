// In points, on a card that is `CARD_WIDTH` wide.
export const CARD_WIDTH = 350;
export const LINE_HEIGHT_RATIO = 1.45;
const TEXT_WIDTH = 240;
const FONT_SIZES = [26, 22, 19, 16, 14, 12];
const PREFERRED_TEXT_HEIGHT = 230;
const MAX_TEXT_HEIGHT = 520;
const AVERAGE_CHARACTER_WIDTH_EM = 0.56;
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7af\uff00-\uff60]/g;

/**
 * Returns the largest font size at which `text` keeps the card's shape. At the smallest size the
 * card grows instead. Returns undefined when the text is too long for a legible image.
 */
export function getCardFontSize(text: string): number | undefined {
  const minFontSize = FONT_SIZES[FONT_SIZES.length - 1];
  if (estimateTextHeight(text, minFontSize) > MAX_TEXT_HEIGHT) return undefined;
  return (
    FONT_SIZES.find((size) => estimateTextHeight(text, size) <= PREFERRED_TEXT_HEIGHT) ??
    minFontSize
  );
}

function estimateTextHeight(text: string, fontSize: number): number {
  const charactersPerLine = TEXT_WIDTH / (fontSize * AVERAGE_CHARACTER_WIDTH_EM);
  let lineCount = 0;
  for (const paragraph of text.split("\n")) {
    const width = paragraph.length + (paragraph.match(FULL_WIDTH_PATTERN)?.length ?? 0);
    lineCount += Math.max(1, Math.ceil(width / charactersPerLine));
  }
  return lineCount * fontSize * LINE_HEIGHT_RATIO;
}
