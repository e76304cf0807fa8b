import { screen } from "@testing-library/react-native";
import { DARK_PALETTE } from "@/constants/palettes";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { createQuote, createReflection } from "@/test/factories";
import {
  addReflection,
  advanceClock,
  answerDialog,
  deferCalls,
  deleteOpenQuote,
  doublePressButton,
  fillField,
  getButton,
  getField,
  getHeading,
  listVisibleTexts,
  openQuoteDetail,
  openTab,
  pickDateTime,
  pressButton,
  pressLink,
  pressRadio,
  renderApp,
} from "@/test/harness";

const quote = createQuote({ author: "Emily Dickinson", source: "Poems", sourceLocation: "72" });
const reflection = createReflection({ quoteId: quote.id });
const attributedText = "“Forever is composed of nows.” — Emily Dickinson, Poems, p. 72";

async function renderDetail(reflections = [reflection]) {
  const app = await renderApp({ quotes: [quote], reflections });
  await pressButton("Open");
  return app;
}

async function chooseReflectionAction(label: string) {
  await pressButton("Edit or delete reflection");
  await answerDialog(label);
}

describe("the quote", () => {
  it("is copied with its attribution", async () => {
    const app = await renderDetail();
    await pressButton("More actions");
    await answerDialog("Copy with attribution");
    expect(app.clipboard.text).toBe(attributedText);
  });

  it("is deleted with its reflections", async () => {
    const app = await renderDetail();
    await deleteOpenQuote();
    expect(getHeading("No quotes yet")).toBeOnTheScreen();
    expect((await app.readRecords()).getReflections(quote.id)).toEqual([]);
  });

  it("closes no other screen when the user went back during its deletion", async () => {
    const app = await renderApp({ quotes: [quote] });
    await openQuoteDetail(quote);
    const resumeWrites = deferCalls(app.storage, "writeValues");
    await deleteOpenQuote();
    await pressButton("Back");
    await resumeWrites();
    expect(getHeading("Library")).toBeOnTheScreen();
  });

  it("can be restored when another device deletes it while it is open", async () => {
    const app = await renderDetail();
    await app.changeOnOtherDevice((journal) => deleteQuotes(journal, [quote.id]));
    await pressButton("Restore");
    expect(listVisibleTexts([quote.text, reflection.body])).toHaveLength(2);
  });
});

describe("reflections", () => {
  it("dates a new one with the local day", async () => {
    const app = await renderDetail([]);
    jest.setSystemTime(new Date(2027, 0, 9, 23, 30));
    await addReflection("Late thought");
    expect((await app.readRecords()).getReflections(quote.id)).toMatchObject([
      { entryDate: "2027-01-09" },
    ]);
  });

  it("sorts a backdated one by its date", async () => {
    await renderDetail();
    await pressButton("Add reflection");
    await fillField("Reflection", "Old thought");
    await pressButton("Date");
    await pickDateTime(new Date(2026, 5, 1));
    await pressButton("Save");
    const expectedBodies = [reflection.body, "Old thought"];
    expect(listVisibleTexts(expectedBodies)).toEqual(expectedBodies);
  });

  it.each([
    ["an empty", "", /can’t be empty/],
    ["an over-long", "x".repeat(10_001), /longer than 10,000/],
  ])("refuses %s one", async (_kind, body, expectedError) => {
    await renderDetail([]);
    await addReflection(body);
    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  });

  it("stores one after a double tap on Save", async () => {
    await renderDetail([]);
    await pressButton("Add reflection");
    await fillField("Reflection", "One thought");
    await doublePressButton("Save");
    expect(screen.getAllByText("One thought")).toHaveLength(1);
  });

  it("keeps the text after a failed write", async () => {
    const app = await renderDetail([]);
    app.storage.remainingWriteCount = 0;
    await addReflection("One thought");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getField("Reflection")).toHaveDisplayValue("One thought");
  });

  it("reopens an unsaved one after the app is killed", async () => {
    const app = await renderDetail([]);
    await pressButton("Add reflection");
    await fillField("Reflection", "Half a thought");
    await advanceClock(1_000);
    await app.relaunchApp();
    expect(getField("Reflection")).toHaveDisplayValue("Half a thought");
  });

  it("deletes one", async () => {
    await renderDetail();
    await chooseReflectionAction("Delete reflection");
    expect(screen.queryByText(reflection.body)).toBeNull();
  });

  it("restores a deleted one on Undo", async () => {
    await renderDetail();
    await chooseReflectionAction("Delete reflection");
    await pressButton("Undo");
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  it("keeps one under Deleted quote when its quote was deleted meanwhile", async () => {
    const app = await renderDetail([]);
    await pressButton("Add reflection");
    await fillField("Reflection", "One thought");
    await app.changeOnOtherDevice((journal) => deleteQuotes(journal, [quote.id]));
    await pressButton("Save");
    await pressButton("Back");
    expect(getHeading("No quotes yet")).toBeOnTheScreen();

    await openQuoteDetail({ text: "Deleted quote" });
    expect(screen.getByText("One thought")).toBeOnTheScreen();
  });
});

describe("the timeline of all reflections", () => {
  async function renderTimeline(reflections = [reflection]) {
    await renderApp({ quotes: [quote], reflections });
    await openTab("Library");
    await pressButton("All reflections");
  }

  it("groups by month, newest first", async () => {
    const olderReflection = createReflection({
      quoteId: quote.id,
      body: "Old thought",
      entryDate: "2026-12-31",
    });
    await renderTimeline([olderReflection, reflection]);
    const expectedTexts = ["January 2027", reflection.body, "December 2026", "Old thought"];
    expect(listVisibleTexts(expectedTexts)).toEqual(expectedTexts);
  });

  it("links to the quote", async () => {
    await renderTimeline();
    await pressLink(quote.text);
    expect(getButton("Edit quote")).toBeOnTheScreen();
  });

  it("shows an edit", async () => {
    await renderTimeline();
    await chooseReflectionAction("Edit reflection");
    await fillField("Reflection", "Revised thought");
    await pressButton("Save");
    expect(screen.getByText("Revised thought")).toBeOnTheScreen();
  });

  it("shows its empty state after the last deletion", async () => {
    await renderTimeline();
    await chooseReflectionAction("Delete reflection");
    expect(getHeading("No reflections yet")).toBeOnTheScreen();
  });
});

describe("the share card", () => {
  async function renderShareCard(text = quote.text) {
    const app = await renderApp({ quotes: [{ ...quote, text }] });
    await pressButton("Share");
    return app;
  }

  it("shows the quote and its attribution, and no reflection", async () => {
    await renderDetail();
    await pressButton("Share");
    const expectedTexts = [quote.text, "Emily Dickinson", "Poems, p. 72"];
    expect(listVisibleTexts([...expectedTexts, reflection.body])).toEqual(expectedTexts);
  });

  it("offers three backgrounds", async () => {
    await renderShareCard();
    await pressRadio("Night");
    expect(screen.getAllByRole("radio")).toHaveLength(3);
    expect(screen.getByText(quote.text)).toHaveStyle({ color: DARK_PALETTE.text });
  });

  it("shares one image after a double tap", async () => {
    const app = await renderShareCard();
    await doublePressButton("Share image");
    expect(app.shareSheet.shareView).toHaveBeenCalledTimes(1);
  });

  it("shares one attributed text after a double tap", async () => {
    const app = await renderShareCard();
    await doublePressButton("Share as text");
    expect(app.shareSheet.shareText.mock.calls).toEqual([[attributedText]]);
  });

  it("offers only text for a quote that does not fit", async () => {
    await renderShareCard("word ".repeat(900));
    expect(listVisibleTexts(["Share image", "Share as text"])).toEqual(["Share as text"]);
  });

  it("reports a failed share", async () => {
    const app = await renderShareCard();
    app.shareSheet.shareView.mockRejectedValue(new Error("The capture failed."));
    await pressButton("Share image");
    expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
  });
});
