import { screen } from "@testing-library/react-native";
import { createQuote, createTag } from "@/test/factories";
import {
  addQuote,
  answerDialog,
  deferCalls,
  doublePressButton,
  fillField,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
  type TestApp,
} from "@/test/harness";

const tag = createTag({ name: "craft" });
const quote = createQuote({ author: "Emily Dickinson", source: "Poems", tagIds: [tag.id] });

async function renderEditor(text = "") {
  const app = await renderApp({ quotes: [quote], tags: [tag] });
  await openTab("Add");
  await fillField("Quote", text);
  return app;
}

async function readNewQuotes(app: TestApp) {
  return (await app.readQuotes()).filter(({ id }) => id !== quote.id);
}

async function pasteText(app: TestApp, text: string) {
  app.clipboard.text = text;
  await pressButton("Paste");
}

describe("Save", () => {
  it("stores every field, trimmed", async () => {
    const app = await renderEditor(" Slow is smooth\n");
    await fillField("Author", "Anon ");
    await fillField("Source", " Sayings");
    await fillField("Page", "12");
    await toggleSwitch("Favorite");
    await pressButton("Save");
    expect(await readNewQuotes(app)).toMatchObject([
      {
        text: "Slow is smooth",
        author: "Anon",
        source: "Sayings",
        sourceLocation: "12",
        isFavorite: true,
      },
    ]);
  });

  it("stores the note as the first reflection", async () => {
    const app = await renderEditor("Slow is smooth");
    await fillField("Note", "Heard at work.");
    await pressButton("Save");
    const [{ id }] = await readNewQuotes(app);
    expect((await app.readRecords()).getReflections(id)).toMatchObject([
      { body: "Heard at work.", entryDate: "2027-01-09" },
    ]);
  });

  it("returns to the previous screen", async () => {
    await renderApp();
    await openTab("Settings");
    await addQuote("Slow is smooth");
    expect(getHeading("Settings")).toBeOnTheScreen();
  });

  it("stores one quote after a double tap", async () => {
    const app = await renderEditor("Slow is smooth");
    await doublePressButton("Save");
    expect(await readNewQuotes(app)).toHaveLength(1);
  });

  it("keeps the editor and its text after a failed write", async () => {
    const app = await renderEditor("Slow is smooth");
    app.storage.remainingWriteCount = 0;
    await pressButton("Save");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getField("Quote")).toHaveDisplayValue("Slow is smooth");
  });

  it("succeeds when it is repeated after a failed write", async () => {
    const app = await renderEditor("Slow is smooth");
    app.storage.remainingWriteCount = 0;
    await pressButton("Save");
    app.storage.remainingWriteCount = Infinity;
    await pressButton("Save");
    expect(await readNewQuotes(app)).toHaveLength(1);
  });
});

describe("validation", () => {
  it("shows no error in an untouched form", async () => {
    await renderEditor();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("refuses text that is only whitespace", async () => {
    await renderEditor(" \n ");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/can’t be empty/);
  });

  it.each([
    ["Quote", 5_000],
    ["Author", 200],
    ["Source", 300],
    ["Page", 50],
    ["Tags", 40],
    ["Note", 10_000],
  ])("refuses %s over %i characters", async (label, maxLength) => {
    const app = await renderEditor("Slow is smooth");
    await fillField(label, "x".repeat(maxLength + 1));
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/is longer than/);
    expect(await readNewQuotes(app)).toEqual([]);
  });

  it("refuses an over-long tag that a comma ends", async () => {
    await renderEditor("Slow is smooth");
    await fillField("Tags", `${"x".repeat(41)},`);
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/is longer than 40/);
  });

  it("repeats the error where scrolling cannot hide it", async () => {
    await renderEditor("x".repeat(5_001));
    await pressButton("Save");
    expect(screen.getByText(/^Not saved\. The quote is longer/)).toBeOnTheScreen();
  });

  it("saves once the error is corrected", async () => {
    const app = await renderEditor();
    await pressButton("Save");
    await fillField("Quote", "Slow is smooth");
    await pressButton("Save");
    expect(await readNewQuotes(app)).toHaveLength(1);
  });
});

describe("Paste", () => {
  it("splits an attributed quote into its fields", async () => {
    const app = await renderEditor();
    await pasteText(app, "“Simplify, simplify.” — Henry Thoreau, Walden");
    await pressButton("Save");
    expect(await readNewQuotes(app)).toMatchObject([
      {
        text: "Simplify, simplify.",
        author: "Henry Thoreau",
        source: "Walden",
        captureMethod: "pasted",
      },
    ]);
  });

  it("shows a notice for an empty clipboard", async () => {
    await pasteText(await renderEditor(), " ");
    expect(screen.getByText(/clipboard is empty/)).toBeOnTheScreen();
  });

  it("keeps all of an over-long text, with an error", async () => {
    const longText = "x".repeat(5_001);
    await pasteText(await renderEditor(), longText);
    expect(getField("Quote")).toHaveDisplayValue(longText);
    expect(screen.getByRole("alert")).toHaveTextContent(/longer than 5,000/);
  });

  it("appends to typed text", async () => {
    await pasteText(await renderEditor("Typed."), "Pasted.");
    expect(getField("Quote")).toHaveDisplayValue("Typed.\n\nPasted.");
  });

  it("keeps text that is typed while the clipboard is read", async () => {
    const app = await renderEditor();
    const resumeRead = deferCalls(app.clipboard, "readText");
    await pasteText(app, "Pasted.");
    await fillField("Quote", "Typed.");
    await resumeRead();
    expect(getField("Quote")).toHaveDisplayValue("Typed.\n\nPasted.");
  });

  it("replaces only the quote's text on Replace instead", async () => {
    await pasteText(await renderEditor("Typed."), "Pasted.");
    await fillField("Author", "Anon");
    await pressButton("Replace instead");
    expect(getField("Quote")).toHaveDisplayValue("Pasted.");
    expect(getField("Author")).toHaveDisplayValue("Anon");
  });

  it("replaces an earlier paste's attribution on Replace instead", async () => {
    const app = await renderEditor();
    await pasteText(app, "“Know thyself.” — Socrates, Delphi");
    await pasteText(app, "“Simplify, simplify.” — Henry Thoreau");
    await pressButton("Replace instead");
    expect(getField("Quote")).toHaveDisplayValue("Simplify, simplify.");
    expect(getField("Author")).toHaveDisplayValue("Henry Thoreau");
    expect(getField("Source")).toHaveDisplayValue("");
  });

  it("withdraws Replace instead when the editor closes", async () => {
    await pasteText(await renderEditor("Typed."), "Pasted.");
    await pressButton("Cancel");
    await answerDialog("Discard");
    expect(screen.queryByText("Replace instead")).toBeNull();
  });
});

describe("a duplicate", () => {
  it("offers to open the existing quote", async () => {
    const app = await renderEditor(quote.text.toUpperCase());
    await pressButton("Save");
    await answerDialog("Open it");
    expect(getButton("Edit quote")).toBeOnTheScreen();
    expect(await readNewQuotes(app)).toEqual([]);
  });

  it("leaves no editor behind the opened quote", async () => {
    await renderEditor(quote.text);
    await pressButton("Save");
    await answerDialog("Open it");
    await pressButton("Back");
    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("adds the typed note to the opened quote", async () => {
    await renderEditor(quote.text);
    await fillField("Note", "Met it again.");
    await pressButton("Save");
    await answerDialog("Open it");
    expect(screen.getByText("Met it again.")).toBeOnTheScreen();
  });

  it("gives the opened quote the details that it lacks", async () => {
    const app = await renderEditor(quote.text);
    await fillField("Author", "Anon");
    await fillField("Page", "12");
    await pressButton("Save");
    await answerDialog("Open it");
    expect(await app.readQuotes()).toMatchObject([{ author: quote.author, sourceLocation: "12" }]);
  });

  it("is stored on Save anyway", async () => {
    const app = await renderEditor(quote.text);
    await pressButton("Save");
    await answerDialog("Save anyway");
    expect(await readNewQuotes(app)).toHaveLength(1);
  });
});

describe("suggestions", () => {
  it.each([
    ["Author", "dick", "Emily Dickinson"],
    ["Source", "po", "Poems"],
  ])("completes the %s", async (label, input, expectedValue) => {
    await renderEditor();
    await fillField(label, input);
    await pressButton(`Use ${expectedValue}`);
    expect(getField(label)).toHaveDisplayValue(expectedValue);
  });

  it("reuses the last book with one tap", async () => {
    await renderEditor();
    await pressButton("Same book: Poems");
    expect(getField("Author")).toHaveDisplayValue("Emily Dickinson");
    expect(getField("Source")).toHaveDisplayValue("Poems");
  });
});

describe("tags", () => {
  it("completes an existing tag", async () => {
    await renderEditor();
    await fillField("Tags", "cr");
    await pressButton("Use craft");
    expect(getButton("Remove tag craft")).toBeOnTheScreen();
    expect(getField("Tags")).toHaveDisplayValue("");
  });

  it("reuses a tag that is typed in another case", async () => {
    const app = await renderEditor("Slow is smooth");
    await fillField("Tags", "CRAFT, Craft");
    await pressButton("Save");
    expect(await readNewQuotes(app)).toMatchObject([{ tagIds: [tag.id] }]);
  });

  it("does not store a removed tag", async () => {
    const app = await renderEditor("Slow is smooth");
    await fillField("Tags", "craft, work,");
    await pressButton("Remove tag work");
    await pressButton("Save");
    expect(await readNewQuotes(app)).toMatchObject([{ tagIds: [tag.id] }]);
  });
});
