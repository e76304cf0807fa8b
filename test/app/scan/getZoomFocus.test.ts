import { getZoomFocus } from "@/hooks/scan/getZoomFocus";
import type { BoundingBox } from "@/types/textReader";

const IMAGE_SIZE = { width: 400, height: 1_000 };
const VIEWPORT = { width: 400, height: 300 };
/** Half as wide as the viewport between its 16-point margins. */
const LINE_BOX = { x: 0.1, y: 0.4, width: 0.46, height: 0.01 };

function getFocus(boxes: Partial<BoundingBox>[], selectedIndexes = [...boxes.keys()]) {
  const blocks = boxes.map((box) => ({ text: "A line", box: { ...LINE_BOX, ...box } }));
  return getZoomFocus(blocks, selectedIndexes, IMAGE_SIZE, VIEWPORT);
}

it("fits the selected column, not the column beside it", () => {
  expect(getFocus([{}, { x: 0.6, width: 0.3 }], [0]).scale).toBeCloseTo(2);
});

it("fits every line when none is selected", () => {
  expect(getFocus([{ width: 0.1 }, {}], []).scale).toBeCloseTo(2);
});

it("centers the selected lines", () => {
  const { x, y } = getFocus([{}, { y: 0.42 }]);
  expect([x, y].map(Math.round)).toEqual([132, 415]);
});

it("starts a tall selection at its first line", () => {
  const { scale, y } = getFocus([{}, { y: 0.9 }]);
  const firstLineTop = VIEWPORT.height / 2 + (LINE_BOX.y * IMAGE_SIZE.height - y) * scale;
  expect(firstLineTop).toBeCloseTo(16);
});

it("limits the scale for one short word", () => {
  expect(getFocus([{ width: 0.05 }]).scale).toBe(3);
});

it("does not enlarge a line that is taller than a touch target", () => {
  expect(getFocus([{ height: 0.05 }]).scale).toBe(1);
});
