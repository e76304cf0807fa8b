import { AppRegistry, NativeModules, PixelRatio } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/palettes";
import { registerAndroidWidgetHost } from "@/services/platform/widget/androidWidgetHost";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import { MemoryStorage } from "@/test/memoryStorage";
import type { TimelineEntry } from "@/types/widget";
import { createTimelineEntry, LONG_TEXT } from "./timelineEntry";

// The real library runs, on a mock of its native module.
jest.mock("react-native-android-widget", () => {
  const reactNative = jest.requireActual("react-native");
  reactNative.Platform.OS = "android";
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual("react-native-android-widget");
});

const WIDGET_INFO = { widgetName: "QuoteWidget", widgetId: 1, width: 338, height: 158 };
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

beforeEach(() => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  drawWidgetById.mockClear();
});

function listTexts(node): string[] {
  return node.type === "TextWidget" ? [node.props.text] : node.children.flatMap(listTexts);
}

async function readDrawnWidget() {
  await yieldToEventLoop();
  const [{ light, dark }] = drawWidgetById.mock.lastCall;
  return { light, dark, texts: listTexts(light) };
}

function registerHost(storage = new MemoryStorage(), nowMs = 0) {
  return registerAndroidWidgetHost({ storage, getNow: () => new Date(nowMs) });
}

async function renderWidget(entry: Partial<TimelineEntry> = {}) {
  await registerHost().publishTimeline([createTimelineEntry(entry)]);
  return readDrawnWidget();
}

async function runHeadlessTask(storage: MemoryStorage, nowMs: number) {
  registerHost(storage, nowMs);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ ...WIDGET_INFO, widgetAction: "WIDGET_UPDATE" });
  return readDrawnWidget();
}

it("shows the text and the caption", async () => {
  expect((await renderWidget()).texts).toEqual(["Forever is composed of nows.", "Emily Dickinson"]);
});

it("omits an empty caption", async () => {
  expect((await renderWidget({ caption: "" })).texts).toEqual(["Forever is composed of nows."]);
});

it("opens the entry's url", async () => {
  const { light } = await renderWidget();
  expect(light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "keepline://quote/1" },
  });
});

it("has an accessibility label", async () => {
  const { light } = await renderWidget();
  expect(light.props.accessibilityLabel).toBe("Forever is composed of nows. — Emily Dickinson");
});

it("draws a light and a dark variant", async () => {
  const { light, dark } = await renderWidget();
  expect(light.props.backgroundColor).toBe(LIGHT_PALETTE.surface);
  expect(dark.props.backgroundColor).toBe(DARK_PALETTE.surface);
});

it("cuts long text at a word", async () => {
  const { texts } = await renderWidget({ text: LONG_TEXT });
  expect(texts[0]).toMatch(/ because I wished to…$/);
});

it("redraws when the timeline cannot be stored", async () => {
  const storage = new MemoryStorage();
  storage.remainingWriteCount = 0;
  await expect(registerHost(storage).publishTimeline([createTimelineEntry()])).rejects.toThrow();
  expect((await readDrawnWidget()).texts[0]).toBe("Forever is composed of nows.");
});

describe("headless task", () => {
  it("draws the stored entry for the current time", async () => {
    const storage = new MemoryStorage();
    await registerHost(storage).publishTimeline([
      createTimelineEntry(),
      createTimelineEntry({ timestamp: 100, text: "Slow is smooth" }),
    ]);
    expect((await runHeadlessTask(storage, 150)).texts[0]).toBe("Slow is smooth");
  });

  it('draws "Add your first quote" before the first launch', async () => {
    const { texts } = await runHeadlessTask(new MemoryStorage(), 0);
    expect(texts).toEqual(["Add your first quote", "Keepline"]);
  });
});
