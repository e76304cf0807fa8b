import { screen, within } from "@testing-library/react-native";
import { loadPreferences, loadSession } from "@/services/session";
import { createQuote, createReflection, createTag } from "@/test/factories";
import { createPickedFile } from "@/test/fakeFileTransfer";
import { FAKE_SUMMARY } from "@/test/fakeLocalModel";
import {
  addQuote,
  addReflection,
  answerDialog,
  deleteOpenQuote,
  fillField,
  getButton,
  getField,
  getHeading,
  listDialogs,
  listVisibleTexts,
  longPressElement,
  openQuoteDetail,
  openTab,
  pickDateTime,
  pressButton,
  pressRadio,
  pressSettingsRow,
  renderApp,
} from "@/test/harness";

const quote = createQuote();

it("check 1, empty start: Today, Library and the widget show their empty states", async () => {
  const app = await renderApp();
  expect(getHeading("No quotes yet")).toBeOnTheScreen();

  await openTab("Library");

  expect(getHeading("Your library is empty")).toBeOnTheScreen();
  expect(app.widgetHost.entries[0].text).toBe("Add your first quote");
});

it("check 2, typed quote: it is in Library with its tag, and has no revisit", async () => {
  const app = await renderApp();

  await openTab("Add");
  await fillField("Quote", "Slow is smooth");
  await fillField("Author", "Anon");
  await fillField("Tags", "craft");
  await pressButton("Save");
  await openTab("Library");

  expect(getButton("Slow is smooth")).toHaveTextContent(/Anon.*craft/);
  expect(await app.readQuotes()).toMatchObject([{ captureMethod: "typed", revisitCount: 0 }]);
});

it("check 3, empty text: Save shows an inline error and stores nothing", async () => {
  const app = await renderApp();

  await openTab("Add");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/can’t be empty/);
  expect(await app.readQuotes()).toEqual([]);
});

it("check 4, photo scan: only the quoted sentence reaches the text field", async () => {
  const sentence = "Nothing great was ever achieved without enthusiasm.";
  await renderApp();

  await openTab("Add");
  await pressButton("Photo");
  expect(getHeading("Scan review")).toBeOnTheScreen();
  expect(getField("Quote")).toHaveDisplayValue(sentence);

  await pressButton("Use this text");
  expect(getHeading("New quote")).toBeOnTheScreen();
  expect(getField("Quote")).toHaveDisplayValue(sentence);
});

it("check 5, camera denied: an explanation links to settings, and Paste works", async () => {
  const app = await renderApp();
  app.cameraPermission.status = "denied";
  app.clipboard.text = "Slow is smooth";

  await openTab("Add");
  await pressButton("Camera");
  await pressButton("Open Settings");
  expect(getHeading("Camera access is off")).toBeOnTheScreen();
  expect(app.openSystemSettings).toHaveBeenCalledTimes(1);

  await pressButton("Cancel");
  await pressButton("Paste");
  expect(getField("Quote")).toHaveDisplayValue("Slow is smooth");
});

it("check 6, Weighted favors favorites: the favorite is 60–73% of 200 picks", async () => {
  const favorite = createQuote({ isFavorite: true });
  const app = await renderApp({ quotes: [quote, favorite] });
  const preferences = await loadPreferences(app);

  // Next never repeats the current quote, so each independent pick is the first card of a session.
  let favoriteCount = 0;
  for (let pickIndex = 0; pickIndex < 200; pickIndex++) {
    const { revisit } = await loadSession(app, preferences);
    if (revisit.getState().currentId === favorite.id) favoriteCount++;
  }

  expect(favoriteCount / 200).toBeGreaterThanOrEqual(0.6);
  expect(favoriteCount / 200).toBeLessThanOrEqual(0.73);
});

it("check 7, reflections timeline: newest first, and an edit survives a relaunch", async () => {
  const app = await renderApp({ quotes: [quote] });
  await openQuoteDetail(quote);

  await pressButton("Add reflection");
  await fillField("Reflection", "First thought");
  await pressButton("Date");
  await pickDateTime(new Date(2027, 0, 8));
  await pressButton("Save");
  await pressButton("Edit or delete reflection");
  await answerDialog("Edit reflection");
  await fillField("Reflection", "First thought, revised");
  await pressButton("Save");
  await addReflection("Second thought");
  await app.relaunchApp();
  await openQuoteDetail(quote);

  const expectedBodies = ["Second thought", "First thought, revised"];
  expect(listVisibleTexts(["First thought", ...expectedBodies])).toEqual(expectedBodies);
  expect(screen.getByLabelText("8 January 2027")).toBeOnTheScreen();
});

it("check 8, search covers reflections: the matching quote is listed once", async () => {
  const otherQuote = createQuote({ text: "Slow is smooth" });
  const reflections = ["A lighthouse in fog.", "That lighthouse again."].map((body) =>
    createReflection({ quoteId: quote.id, body }),
  );
  await renderApp({ quotes: [quote, otherQuote], reflections });

  await openTab("Library");
  await fillField("Search", "Lighthouse");

  expect(listVisibleTexts([quote.text, otherQuote.text])).toEqual([quote.text]);
});

it("check 9, AI unavailable: no AI section, and Similar Chain uses local scoring", async () => {
  const pairs = [
    ["Rivers carve valleys.", "Rivers flood valleys."],
    ["Music heals sorrow.", "Music outlives sorrow."],
    ["Gardens reward care.", "Gardens teach care."],
  ];
  const texts = pairs.flat();
  await renderApp({ quotes: texts.map((text) => createQuote({ text })) });
  const [firstText] = listVisibleTexts(texts);

  await pressButton("Open");
  expect(getHeading("Reflections")).toBeOnTheScreen();
  expect(screen.queryByText(/Generate themes|Summarise reflections|Similar quotes/)).toBeNull();

  await pressButton("Back");
  await pressRadio("Similar Chain");
  await pressButton("Next");
  expect(pairs).toContainEqual([firstText, ...listVisibleTexts(texts)].sort());
});

it("check 10, AI label: a summary is labelled, and is apart from the reflections", async () => {
  await renderApp({
    quotes: [quote],
    reflections: [createReflection({ quoteId: quote.id })],
    configureServices: ({ localModel }) => (localModel.mode = "available"),
  });

  await openQuoteDetail(quote);
  await pressButton("Summarise reflections");

  const output = within(screen.getByLabelText("AI summary"));
  expect(output.getByText("AI Interpretation")).toBeOnTheScreen();
  expect(output.getByText(FAKE_SUMMARY)).toBeOnTheScreen();
  expect(within(screen.getByLabelText("Reflections")).queryByText(FAKE_SUMMARY)).toBeNull();
});

it("check 11, round trip: export, delete all and import restores 6 records", async () => {
  const tags = [createTag({ name: "craft" }), createTag({ name: "time" })];
  const quotes = [
    createQuote({ text: "Slow is smooth", author: "Anon", tagIds: [tags[0].id] }),
    createQuote({ text: "Time is a stream", source: "Walden", tagIds: [tags[1].id] }),
    createQuote({ text: "Know thyself", isFavorite: true, revisitCount: 3 }),
  ];
  const reflection = createReflection({ quoteId: quotes[0].id });
  const app = await renderApp({ quotes, tags, reflections: [reflection] });

  await pressSettingsRow("Export JSON");
  await openTab("Library");
  await longPressElement(getButton("Know thyself"));
  await pressButton("Select all");
  await pressButton("Delete");
  await answerDialog("Delete");
  expect(await app.readQuotes()).toEqual([]);

  app.fileTransfer.pickedFile = createPickedFile(app.fileTransfer.sharedFiles[0].content);
  await pressButton("Import your collection");
  await pressButton("Choose a file");
  await pressButton("Import 3 quotes");

  expect(screen.getByLabelText("6 added")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 invalid")).toBeOnTheScreen();
  const records = await app.readRecords();
  // A restored record is a new version, so that it also outlives its tombstone on other devices.
  const newVersion = { updatedAt: expect.any(String), editIds: expect.any(Array) };
  expect(quotes.map(({ id }) => records.getLiveQuote(id))).toEqual(
    quotes.map((original) => ({ ...original, ...newVersion })),
  );
  expect(records.getReflections(quotes[0].id)).toEqual([{ ...reflection, ...newVersion }]);
  expect(tags.map(({ id }) => records.getStored("tag", id)?.data)).toEqual(tags);
});

it("check 12, offline: add, edit and delete work, and sync is Unavailable", async () => {
  const app = await renderApp({
    configureServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
  });

  await addQuote("Slow is smooth");
  await addQuote("Know thyself");
  await openQuoteDetail({ text: "Know thyself" });
  await deleteOpenQuote();
  await pressButton("Slow is smooth");
  await pressButton("Edit quote");
  await fillField("Quote", "Smooth is fast");
  await pressButton("Save");
  await pressButton("Back");
  await openTab("Settings");

  expect(await app.readQuotes()).toMatchObject([{ text: "Smooth is fast" }]);
  expect(screen.getByText("Unavailable")).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn’t/)).toBeNull();
  expect(listDialogs()).toEqual([]);
});
