import { screen } from "@testing-library/react-native";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import { createQuote, createReflection } from "@/test/factories";
import {
  advanceClock,
  answerDialog,
  deferCalls,
  fillField,
  getButton,
  getField,
  getHeading,
  getSwitch,
  listAnnouncements,
  openTab,
  pressButton,
  renderApp,
  runAction,
  type TestApp,
  toggleSwitch,
} from "@/test/harness";

const quote = createQuote();
const reflection = createReflection({ quoteId: quote.id });

function renderLockedApp(quotes = [quote]) {
  return renderApp({
    quotes,
    reflections: [reflection],
    settings: { isAppLockEnabled: true },
    configureServices: ({ deviceLock }) => (deviceLock.result = "failure"),
  });
}

/** Later prompts fail, so that a new lock stays on the screen. */
async function unlockApp(app: TestApp) {
  app.deviceLock.result = "success";
  await pressButton("Unlock");
  app.deviceLock.result = "failure";
}

describe("the setting", () => {
  it("is off by default", async () => {
    const app = await renderApp({ quotes: [quote] });
    await app.leaveAndReturn();
    expect(app.deviceLock.promptCount).toBe(0);
  });

  it("removes quote text from the widget and the reminders", async () => {
    const app = await renderApp({ quotes: [quote], settings: { isReminderEnabled: true } });
    await openTab("Settings");
    await toggleSwitch("App Lock");
    expect(app.widgetHost.entries[0].text).not.toContain(quote.text);
    expect(app.notificationScheduler.pendingNotifications[0].body).not.toContain(quote.text);
  });

  it("stays off without a device passcode, and says why", async () => {
    const app = await renderApp();
    app.deviceLock.result = "noPasscode";
    await openTab("Settings");
    await toggleSwitch("App Lock");
    expect(getSwitch("App Lock")).not.toBeChecked();
    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

describe("while locked", () => {
  it("hides the journal until the user authenticates", async () => {
    const app = await renderLockedApp();
    expect(screen.queryByText(quote.text)).toBeNull();

    await unlockApp(app);
    expect(screen.getByText(quote.text)).toBeOnTheScreen();
  });

  it("unlocks when the device's passcode was removed", async () => {
    const app = await renderLockedApp();
    app.deviceLock.result = "noPasscode";
    await pressButton("Unlock");
    expect(screen.getByText(quote.text)).toBeOnTheScreen();
  });

  it("shows a link's quote only after the unlock", async () => {
    const app = await renderLockedApp();
    await runAction(() => app.linkSource.openUrl(`keepline://quote/${quote.id}`));
    expect(screen.queryByText(reflection.body)).toBeNull();

    await unlockApp(app);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  it("shows a share only after the unlock", async () => {
    const app = await renderLockedApp();
    await runAction(() => app.incomingShares.receiveShare({ type: "text", text: "Shared." }));
    expect(screen.queryByLabelText("Quote")).toBeNull();

    await unlockApp(app);
    expect(getField("Quote")).toHaveDisplayValue("Shared.");
  });

  it("counts no revisit", async () => {
    const app = await renderLockedApp();
    await advanceClock(5_000);
    expect(await app.readQuotes()).toMatchObject([{ revisitCount: 0 }]);
  });

  it("announces no quote when a sync replaces Today's card", async () => {
    const app = await renderLockedApp([
      quote,
      createQuote({ text: "Private.", revisitCount: 999 }),
    ]);
    await app.changeOnOtherDevice((journal) => deleteQuotes(journal, [quote.id]));
    expect(listAnnouncements()).toEqual([]);
  });
});

describe("after the unlock", () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderLockedApp();
    await unlockApp(app);
  });

  it("covers the journal in the app switcher", async () => {
    await app.setAppStatus("inactive");
    expect(screen.queryByText(quote.text)).toBeNull();
  });

  it("locks again in the background", async () => {
    await app.leaveAndReturn();
    expect(getButton("Unlock")).toBeOnTheScreen();
  });

  it("keeps a draft through the next lock", async () => {
    await openTab("Add");
    await fillField("Quote", "Typed.");
    await app.leaveAndReturn();
    await unlockApp(app);
    expect(getField("Quote")).toHaveDisplayValue("Typed.");
  });

  it("ignores an answer to an alert that stays above the next lock", async () => {
    await openTab("Add");
    await fillField("Quote", "Typed.");
    await pressButton("Cancel");
    await app.leaveAndReturn();
    await answerDialog("Discard");
    await unlockApp(app);
    expect(getField("Quote")).toHaveDisplayValue("Typed.");
  });

  it("does not lock behind Android's photo picker", async () => {
    const closePicker = deferCalls(app.scanImages, "pickImage");
    await openTab("Add");
    await pressButton("Photo");
    await app.leaveAndReturn();
    await closePicker();
    expect(getHeading("Scan review")).toBeOnTheScreen();
  });
});
