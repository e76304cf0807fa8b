import { screen } from "@testing-library/react-native";
import { createQuote, createReflection } from "@/test/factories";
import { FAKE_SUMMARY, FAKE_THEMES } from "@/test/fakeLocalModel";
import {
  addReflection,
  answerDialog,
  deferCalls,
  deleteOpenQuote,
  getButton,
  listVisibleTexts,
  openQuoteDetail,
  openTab,
  pressButton,
  renderApp,
  type TestApp,
} from "@/test/harness";

const FAILURE_MESSAGE = /^Couldn['’]t generate — try again$/;
const quote = createQuote({ text: "Rivers carve valleys." });
const similarQuote = createQuote({ text: "Rivers flood valleys." });
const [theme] = FAKE_THEMES;

function renderDetail(reflections = [createReflection({ quoteId: quote.id })]) {
  return renderApp({
    quotes: [quote, similarQuote],
    reflections,
    configureServices({ localModel, linkSource }) {
      localModel.mode = "available";
      linkSource.openUrl(`keepline://quote/${quote.id}`);
    },
  });
}

async function renderSummary() {
  const app = await renderDetail();
  await pressButton("Summarise reflections");
  return app;
}

async function readInterpretations(app: TestApp) {
  return (await app.readRecords()).getInterpretations(quote.id);
}

describe("generation", () => {
  it("labels themes as an AI Interpretation", async () => {
    await renderDetail();
    await pressButton("Generate themes");
    const expectedTexts = ["AI Interpretation", ...FAKE_THEMES];
    expect(listVisibleTexts(expectedTexts)).toEqual(expectedTexts);
  });

  it("says that a summary needs a reflection", async () => {
    await renderDetail([]);
    expect(getButton("Summarise reflections")).toBeDisabled();
    expect(screen.getByText(/needs at least one reflection/)).toBeOnTheScreen();
  });

  it("shows that it is in progress", async () => {
    const app = await renderDetail();
    deferCalls(app.localModel, "generateThemes");
    await pressButton("Generate themes");
    expect(getButton("Generate themes")).toBeBusy();
  });

  it("replaces the earlier output of that kind", async () => {
    const app = await renderSummary();
    jest.spyOn(app.localModel, "summariseReflections").mockResolvedValue("A new summary.");
    await pressButton("Summarise reflections");
    expect(listVisibleTexts([FAKE_SUMMARY, "A new summary."])).toEqual(["A new summary."]);
  });

  it("reports an empty reply and stores nothing", async () => {
    const app = await renderDetail();
    jest.spyOn(app.localModel, "generateThemes").mockResolvedValue([]);
    await pressButton("Generate themes");
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(await readInterpretations(app)).toEqual([]);
  });

  it("reports a failure and keeps the earlier output", async () => {
    const app = await renderSummary();
    app.localModel.mode = "failing";
    await pressButton("Summarise reflections");
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(FAKE_SUMMARY)).toBeOnTheScreen();
  });

  it("drops the result for a quote that was deleted meanwhile", async () => {
    const app = await renderDetail();
    const resumeGeneration = deferCalls(app.localModel, "generateThemes");
    await pressButton("Generate themes");
    await deleteOpenQuote();
    await resumeGeneration();
    expect(await readInterpretations(app)).toEqual([]);
  });
});

describe("an output", () => {
  it("can be deleted", async () => {
    await renderSummary();
    await pressButton("Delete AI summary");
    expect(screen.queryByText("AI Interpretation")).toBeNull();
  });

  it("may be outdated after a new reflection", async () => {
    await renderSummary();
    await addReflection("Second thought");
    expect(screen.getByText("may be outdated")).toBeOnTheScreen();
  });

  it("may be outdated after a reflection is deleted", async () => {
    await renderSummary();
    await pressButton("Edit or delete reflection");
    await answerDialog("Delete reflection");
    expect(screen.getByText("may be outdated")).toBeOnTheScreen();
  });

  it("is not outdated by a later view", async () => {
    await renderSummary();
    await pressButton("Back");
    jest.setSystemTime(new Date(2027, 0, 10));
    await openQuoteDetail(quote);
    expect(listVisibleTexts([FAKE_SUMMARY, "may be outdated"])).toEqual([FAKE_SUMMARY]);
  });

  it("offers a theme as a tag", async () => {
    await renderDetail();
    await pressButton("Generate themes");
    await pressButton(theme);
    await answerDialog("Add tag");
    expect(screen.getByRole("link", { name: theme })).toBeOnTheScreen();
  });
});

describe("similar quotes", () => {
  it("opens one above the current quote", async () => {
    await renderSummary();
    await pressButton(similarQuote.text);
    expect(screen.queryByText(FAKE_SUMMARY)).toBeNull();

    await pressButton("Back");
    expect(screen.getByText(FAKE_SUMMARY)).toBeOnTheScreen();
  });

  it("drops one that is deleted", async () => {
    await renderDetail();
    await pressButton(similarQuote.text);
    await deleteOpenQuote();
    expect(listVisibleTexts([quote.text, similarQuote.text])).toEqual([quote.text]);
  });
});

describe("availability", () => {
  it("is checked again on foreground", async () => {
    const app = await renderDetail();
    app.localModel.mode = "absent";
    await app.leaveAndReturn();
    expect(screen.queryByText("Generate themes")).toBeNull();
  });

  it("is shown in Settings", async () => {
    await renderApp();
    await openTab("Settings");
    expect(screen.getByText("Not available on this device")).toBeOnTheScreen();
  });
});
