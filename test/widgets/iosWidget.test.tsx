import { runInNewContext } from "node:vm";
import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import { jsx } from "react/jsx-runtime";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/palettes";
import { registerIosWidgetHost } from "@/services/platform/widget/iosWidgetHost";
import type { TimelineEntry } from "@/types/widget";
import { createTimelineEntry, LONG_TEXT } from "./timelineEntry";

const mockUpdateTimeline = jest.fn();
const mockLayoutsByName = new Map<string, string>();
jest.mock("expo-widgets", () => ({
  createWidget(name: string, layout: string) {
    mockLayoutsByName.set(name, layout);
    return { updateTimeline: mockUpdateTimeline };
  },
}));

const DEFAULT_ENVIRONMENT: Partial<WidgetEnvironment> = {
  widgetFamily: "systemMedium",
  colorScheme: "light",
  widgetRenderingMode: "fullColor",
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

/** Evaluates the compiled layout as the widget extension does: with no module scope. */
async function renderWidget(
  entry: Partial<TimelineEntry> = {},
  environment: Partial<WidgetEnvironment> = {},
) {
  await registerIosWidgetHost().publishTimeline([createTimelineEntry(entry)]);
  const [{ props }] = mockUpdateTimeline.mock.lastCall[0];
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsx };
  const renderLayout = runInNewContext(`(${mockLayoutsByName.get("QuoteWidget")})`, globals);
  const root = renderLayout(props, { ...DEFAULT_ENVIRONMENT, ...environment });
  const textElements = root.props.children.filter((child) => child.type === swiftUi.Text);
  return {
    rootModifiers: root.props.modifiers,
    quoteModifiers: textElements[0].props.modifiers,
    texts: textElements.map((element) => element.props.children),
  };
}

it("publishes one dated entry per timestamp", async () => {
  const entries = [1_000, 2_000].map((timestamp) => createTimelineEntry({ timestamp }));
  await registerIosWidgetHost().publishTimeline(entries);
  expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
    { date: new Date(1_000) },
    { date: new Date(2_000) },
  ]);
});

it("shows the text and the caption", async () => {
  expect((await renderWidget()).texts).toEqual(["Forever is composed of nows.", "Emily Dickinson"]);
});

it("omits an empty caption", async () => {
  expect((await renderWidget({ caption: "" })).texts).toEqual(["Forever is composed of nows."]);
});

it("opens the entry's url", async () => {
  const { rootModifiers } = await renderWidget();
  expect(rootModifiers).toContainEqual(modifiers.widgetURL("keepline://quote/1"));
});

it("has an accessibility label", async () => {
  const { rootModifiers } = await renderWidget();
  expect(rootModifiers).toContainEqual(
    modifiers.accessibilityLabel("Forever is composed of nows. — Emily Dickinson"),
  );
});

it.each([
  ["accessoryRectangular", 44],
  ["systemSmall", 60],
  ["systemMedium", 147],
] as const)("cuts long text in %s after %d characters", async (widgetFamily, expectedLength) => {
  const { texts } = await renderWidget({ text: LONG_TEXT }, { widgetFamily });
  expect(texts[0]).toBe(`${LONG_TEXT.slice(0, expectedLength)}…`);
});

it("shows the whole text in systemLarge", async () => {
  const { texts } = await renderWidget({ text: LONG_TEXT }, { widgetFamily: "systemLarge" });
  expect(texts[0]).toBe(LONG_TEXT);
});

it.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
] as const)("uses the %s palette", async (colorScheme, palette) => {
  const { rootModifiers, quoteModifiers } = await renderWidget({}, { colorScheme });
  expect(rootModifiers).toContainEqual(modifiers.containerBackground(palette.surface, "widget"));
  expect(quoteModifiers).toContainEqual(modifiers.foregroundStyle(palette.text));
});

it.each(["vibrant", "accented"] as const)(
  "uses light text in the %s rendering mode",
  async (widgetRenderingMode) => {
    const { quoteModifiers } = await renderWidget({}, { widgetRenderingMode });
    expect(quoteModifiers).toContainEqual(modifiers.foregroundStyle(DARK_PALETTE.text));
  },
);

it("has no background on the Lock Screen", async () => {
  const { rootModifiers } = await renderWidget({}, { widgetFamily: "accessoryRectangular" });
  expect(rootModifiers).toContainEqual(modifiers.containerBackground("clear", "widget"));
});

it("adds its own padding and background on iOS 16", async () => {
  const { rootModifiers } = await renderWidget({}, { widgetContentMargins: undefined });
  expect(rootModifiers.slice(0, 2)).toEqual([
    modifiers.padding({ all: 16 }),
    modifiers.background(LIGHT_PALETTE.surface),
  ]);
});
