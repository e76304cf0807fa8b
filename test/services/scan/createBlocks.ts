const CHARACTER_WIDTH = 0.016;
const LINE_HEIGHT = 0.02;
const LINE_PITCH = 0.03;

/** Lays out `lines` as blocks. Leading spaces indent a line, and an empty line leaves a gap. */
export function createBlocks(lines: string[], { x = 0.05, y = 0.1, scale = 1 } = {}) {
  return lines.flatMap((line, index) => {
    const text = line.trim();
    const box = {
      x: x + line.indexOf(text) * CHARACTER_WIDTH * scale,
      y: y + index * LINE_PITCH * scale,
      width: text.length * CHARACTER_WIDTH * scale,
      height: LINE_HEIGHT * scale,
    };
    return text === "" ? [] : [{ text, box }];
  });
}
