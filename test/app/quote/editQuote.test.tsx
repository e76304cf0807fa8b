import { fireEvent, screen } from "@testing-library/react-native";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { editQuote } from "@/test/editQuote";
import { createQuote } from "@/test/factories";
import {
  advanceClock,
  answerDialog,
  deferCalls,
  doublePressButton,
  fillField,
  getButton,
  getField,
  getHeading,
  listDialogs,
  listVisibleTexts,
  openTab,
  pressAndroidBack,
  pressButton,
  renderApp,
  runAction,
  type TestApp,
} from "@/test/harness";

const quote = createQuote({ author: "Emily Dickinson", captureMethod: "camera" });

async function renderEditor(text = "Edited here.") {
  const app = await renderApp({ quotes: [quote] });
  await pressButton("Open");
  await pressButton("Edit quote");
  await fillField("Quote", text);
  return app;
}

describe("Save", () => {
  it("shows the new text on Quote Detail", async () => {
    await renderEditor();
    await pressButton("Save");
    expect(getHeading("Reflections")).toBeOnTheScreen();
    expect(screen.getByText("Edited here.")).toBeOnTheScreen();
  });

  it("keeps the fields that were not edited", async () => {
    const app = await renderEditor();
    await pressButton("Save");
    const { id, author, captureMethod, createdAt } = quote;
    expect(await app.readQuotes()).toMatchObject([{ id, author, captureMethod, createdAt }]);
  });

  it("keeps the editor open until the write ends", async () => {
    const app = await renderEditor();
    deferCalls(app.storage, "writeValues");
    await pressButton("Save");
    expect(getButton("Save")).toBeBusy();
  });

  it("closes no other screen when the user left during the write", async () => {
    const app = await renderEditor();
    const resumeWrites = deferCalls(app.storage, "writeValues");
    await pressButton("Save");
    await pressAndroidBack();
    await answerDialog("Discard");
    await resumeWrites();
    expect(getHeading("Reflections")).toBeOnTheScreen();
  });

  it("closes the editor when a link covered it during the write", async () => {
    const app = await renderEditor();
    const resumeWrites = deferCalls(app.storage, "writeValues");
    await pressButton("Save");
    await runAction(() => app.linkSource.openUrl("keepline://add"));
    await resumeWrites();
    expect(getHeading("New quote")).toBeOnTheScreen();

    await pressButton("Cancel");
    expect(getHeading("Reflections")).toBeOnTheScreen();
  });
});

describe("the discard question", () => {
  const swipeDown = () =>
    runAction(() =>
      fireEvent(getHeading("Edit quote"), "nativeDismissCancelled", {
        nativeEvent: { dismissCount: 1 },
      }),
    );

  it("is not asked without changes", async () => {
    await renderEditor(quote.text);
    await pressButton("Cancel");
    expect(getHeading("Reflections")).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["Android back", pressAndroidBack],
    ["a swipe down", swipeDown],
  ])("is asked on %s, and Discard leaves the quote unchanged", async (_method, closeEditor) => {
    await renderEditor();
    await closeEditor();
    await answerDialog("Discard");
    expect(getHeading("Reflections")).toBeOnTheScreen();
    expect(screen.getByText(quote.text)).toBeOnTheScreen();
  });

  it("keeps the text on Keep editing", async () => {
    await renderEditor();
    await pressButton("Cancel");
    await answerDialog("Keep editing");
    expect(getField("Quote")).toHaveDisplayValue("Edited here.");
  });

  it("is asked once after a double tap on Cancel", async () => {
    await renderEditor();
    await doublePressButton("Cancel");
    expect(listDialogs()).toHaveLength(1);
  });

  it("does not discard a share that arrived while it was open", async () => {
    const app = await renderEditor();
    await pressButton("Cancel");
    await runAction(() => app.incomingShares.receiveShare({ type: "text", text: "Shared." }));
    await answerDialog("Discard");
    expect(listDialogs()).toEqual([]);

    await pressButton("Save");
    expect(getHeading("Reflections")).toBeOnTheScreen();
  });
});

describe("after the app is killed", () => {
  it("reopens an unsaved new quote", async () => {
    const app = await renderApp();
    await openTab("Add");
    await fillField("Quote", "Half a thought");
    await fillField("Tags", "craft,");
    await advanceClock(1_000);
    await app.relaunchApp();
    expect(getField("Quote")).toHaveDisplayValue("Half a thought");
    expect(getButton("Remove tag craft")).toBeOnTheScreen();
  });

  it("saves an edit that was typed just before the app left the foreground", async () => {
    const app = await renderEditor();
    await app.setAppStatus("background");
    await app.relaunchApp();
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([{ id: quote.id, text: "Edited here." }]);
  });

  it("asks before it discards a reopened draft", async () => {
    const app = await renderEditor();
    await advanceClock(1_000);
    await app.relaunchApp();
    await pressButton("Cancel");
    expect(listDialogs()).toMatchObject([{ title: "Discard your changes?" }]);
  });

  it("does not reopen a saved draft", async () => {
    const app = await renderEditor();
    await advanceClock(1_000);
    await pressButton("Save");
    await app.relaunchApp();
    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("does not reopen a discarded draft", async () => {
    const app = await renderEditor();
    await advanceClock(1_000);
    await pressButton("Cancel");
    await answerDialog("Discard");
    await app.relaunchApp();
    expect(getHeading("Today")).toBeOnTheScreen();
  });
});

describe("a change from another device", () => {
  const editOnOtherDevice = (app: TestApp, changes: Parameters<typeof editQuote>[2]) =>
    app.changeOnOtherDevice((journal) => editQuote(journal, quote.id, changes));

  it("never replaces the typed text", async () => {
    const app = await renderEditor();
    await editOnOtherDevice(app, { text: "Edited there." });
    expect(await app.readQuotes()).toMatchObject([{ text: "Edited there." }]);
    expect(getField("Quote")).toHaveDisplayValue("Edited here.");
  });

  it("is kept as a reflection when Save replaces its text", async () => {
    await editOnOtherDevice(await renderEditor(), { text: "Edited there." });
    await pressButton("Save");
    const expectedTexts = ["Edited here.", "Edited on another device", "Edited there."];
    expect(listVisibleTexts(expectedTexts)).toEqual(expectedTexts);
  });

  it("survives Save when it is in another field", async () => {
    const app = await renderEditor();
    await editOnOtherDevice(app, { source: "Poems" });
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([{ text: "Edited here.", source: "Poems" }]);
  });

  it("does not lose the typed text when it deletes the quote", async () => {
    const app = await renderEditor();
    await app.changeOnOtherDevice((journal) => deleteQuotes(journal, [quote.id]));
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([{ text: "Edited here." }]);
  });
});
