import { screen } from "@testing-library/react-native";
import { createQuote, createReflection, NOW } from "@/test/factories";
import {
  addQuote,
  advanceClock,
  answerDialog,
  deleteOpenQuote,
  fillField,
  getField,
  getHeading,
  openTab,
  pressButton,
  pressSettingsRow,
  renderApp,
  runAction,
  type TestApp,
} from "@/test/harness";

const quote = createQuote();
const reflection = createReflection({ quoteId: quote.id });
const records = { quotes: [quote], reflections: [reflection] };
const quoteUrl = `keepline://quote/${quote.id}`;

const openUrl = (app: TestApp, url: string) => runAction(() => app.linkSource.openUrl(url));
const shareText = (app: TestApp, text: string) =>
  runAction(() => app.incomingShares.receiveShare({ type: "text", text }));

async function renderDraft() {
  const app = await renderApp(records);
  await openTab("Add");
  await fillField("Quote", "Typed.");
  return app;
}

describe("a link", () => {
  const launchWithUrl = (url: string) =>
    renderApp({ ...records, configureServices: ({ linkSource }) => linkSource.openUrl(url) });

  it("opens Quote Detail above the tabs on a cold start", async () => {
    await launchWithUrl(quoteUrl);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();

    await pressButton("Back");
    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("opens Quote Detail above the tabs from another screen", async () => {
    const app = await renderApp(records);
    await pressSettingsRow("About and privacy");
    await openUrl(app, quoteUrl);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();

    await pressButton("Back");
    expect(getHeading("Settings")).toBeOnTheScreen();
  });

  it("opens one Add screen, however often the empty widget is tapped", async () => {
    const app = await renderApp();
    await openUrl(app, app.widgetHost.entries[0].url);
    await openUrl(app, app.widgetHost.entries[0].url);
    await pressButton("Cancel");
    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("closes an open sheet", async () => {
    const app = await renderApp(records);
    await openTab("Library");
    await pressButton("Tags");
    await openUrl(app, quoteUrl);
    expect(screen.queryByText("Filter by tags", { includeHiddenElements: true })).toBeNull();
  });

  it("closes an open time picker", async () => {
    const app = await renderApp({ ...records, settings: { isReminderEnabled: true } });
    await pressSettingsRow("Reminder time");
    await openUrl(app, quoteUrl);
    expect(
      screen.queryByLabelText("Date and time picker", { includeHiddenElements: true }),
    ).toBeNull();
  });

  it("explains an unknown id, and leads to Library", async () => {
    await launchWithUrl("keepline://quote/unknown");
    expect(getHeading("This quote isn’t here")).toBeOnTheScreen();

    await pressButton("Open Library");
    expect(getHeading("Library")).toBeOnTheScreen();
  });

  it("offers to restore a deleted quote", async () => {
    const app = await renderApp({ quotes: [{ ...quote, deletedAt: NOW.toISOString() }] });
    await openUrl(app, quoteUrl);
    await pressButton("Restore");
    expect(screen.getByText(quote.text)).toBeOnTheScreen();
  });

  it("is ignored when its path is unknown", async () => {
    await launchWithUrl("keepline://unknown");
    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("opens above a draft", async () => {
    await openUrl(await renderDraft(), quoteUrl);
    await pressButton("Back");
    expect(getField("Quote")).toHaveDisplayValue("Typed.");
  });

  it("opens above a reopened draft on a cold start", async () => {
    const app = await renderDraft();
    await advanceClock(1_000);
    await app.relaunchApp(quoteUrl);
    await pressButton("Back");
    expect(getField("Quote")).toHaveDisplayValue("Typed.");
  });

  it("asks before Open Library discards the draft below", async () => {
    await openUrl(await renderDraft(), "keepline://quote/unknown");
    await pressButton("Open Library");
    await answerDialog("Discard");
    expect(getHeading("Library")).toBeOnTheScreen();
  });
});

describe("the widget", () => {
  it("shows the first quote once it is saved", async () => {
    const app = await renderApp();
    await addQuote("Slow is smooth");
    expect(app.widgetHost.entries[0].text).toBe("Slow is smooth");
  });

  it("drops a deleted quote at once", async () => {
    const app = await renderApp(records);
    await openUrl(app, app.widgetHost.entries[0].url);
    await deleteOpenQuote();
    expect(app.widgetHost.entries.map(({ text }) => text)).not.toContain(quote.text);
  });
});

describe("a share", () => {
  it("opens text in Add on a cold start", async () => {
    const text = "“Simplify, simplify.” — Henry Thoreau, Walden";
    const app = await renderApp({
      configureServices: ({ incomingShares }) =>
        incomingShares.receiveShare({ type: "text", text }),
    });
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([
      { text: "Simplify, simplify.", author: "Henry Thoreau", captureMethod: "pasted" },
    ]);
  });

  it("opens an image in Scan Review", async () => {
    const app = await renderApp();
    const uri = app.scanImages.createTemporaryImage();
    await runAction(() => app.incomingShares.receiveShare({ type: "image", uri }));
    await pressButton("Use this text");
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([{ captureMethod: "photo" }]);
  });

  it("appends text to an open draft", async () => {
    await shareText(await renderDraft(), "Shared.");
    expect(getField("Quote")).toHaveDisplayValue("Typed.\n\nShared.");
  });

  it("never changes a quote that is being edited", async () => {
    const app = await renderApp(records);
    await pressButton("Open");
    await pressButton("Edit quote");
    await shareText(app, "Shared.");
    await pressButton("Save");
    expect(getField("Quote")).toHaveDisplayValue(quote.text);
  });

  it("waits for a scan in progress, and loses neither text", async () => {
    const app = await renderDraft();
    await pressButton("Photo");
    await shareText(app, "Shared.");
    await pressButton("Use this text");
    expect(getField("Quote")).toHaveDisplayValue(/^Typed\..*enthusiasm\..*Shared\.$/s);
  });

  it("reports an unreadable image", async () => {
    const app = await renderApp();
    await runAction(() => app.incomingShares.receiveShare(new Error("The copy failed.")));
    expect(screen.getByText("Couldn’t open what was shared.")).toBeOnTheScreen();
  });
});
