import { calculateWidgetLayout } from "@/widgets/android/widgetLayout";
import { LONG_TEXT } from "./timelineEntry";

const MEDIUM_SIZE = { width: 338, height: 158, fontScale: 1 };

it("uses fontSize 18 for short text at the default size", () => {
  expect(calculateWidgetLayout("Slow is smooth", MEDIUM_SIZE).fontSize).toBe(18);
});

it("increases fontSize in a taller widget", () => {
  expect(calculateWidgetLayout("Slow is smooth", { ...MEDIUM_SIZE, height: 354 }).fontSize).toBe(
    26,
  );
});

it("reduces fontSize before it cuts the text", () => {
  const text = LONG_TEXT.slice(0, 145);
  expect(calculateWidgetLayout(text, MEDIUM_SIZE)).toMatchObject({ excerpt: text, fontSize: 14 });
});

it("hides the mark so that the empty message fits the minimum size", () => {
  const layout = calculateWidgetLayout("Add your first quote", {
    width: 110,
    height: 110,
    fontScale: 1,
  });
  expect(layout).toMatchObject({ excerpt: "Add your first quote", isMarkVisible: false });
});

it("reduces maxLines at fontScale 2", () => {
  expect(calculateWidgetLayout(LONG_TEXT, { ...MEDIUM_SIZE, fontScale: 2 }).maxLines).toBe(2);
});

it("returns one line when the launcher reports a size of 0", () => {
  expect(calculateWidgetLayout(LONG_TEXT, { width: 0, height: 0, fontScale: 1 }).maxLines).toBe(1);
});
