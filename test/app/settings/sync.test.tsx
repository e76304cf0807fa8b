import { screen } from "@testing-library/react-native";
import { editQuote } from "@/test/editQuote";
import { createQuote } from "@/test/factories";
import {
  addQuote,
  advanceClock,
  getButton,
  getTab,
  openTab,
  pressButton,
  renderApp,
  runAction,
  type TestApp,
  toggleSwitch,
} from "@/test/harness";

const quote = createQuote();

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ quotes: [quote], ...options });
  await openTab("Settings");
  return app;
}

const getCloudText = (app: TestApp) => JSON.stringify(app.cloudStore.listRecords());

describe("the status", () => {
  it("is On, with the last synced time", async () => {
    await renderSettings();
    expect(screen.getByText(/^On · Last synced 12.00/)).toBeOnTheScreen();
  });

  it("is Off after the switch, and nothing more is sent", async () => {
    const app = await renderSettings();
    await toggleSwitch("Cloud sync");
    await addQuote("Slow is smooth");
    await advanceClock(10_000);
    expect(screen.getByText(/^Off/)).toBeOnTheScreen();
    expect(getCloudText(app)).not.toContain("Slow is smooth");
  });

  it.each([
    ["unavailable", "Unavailable", /Sign in to iCloud/],
    ["full", "Cloud storage full", /safe on this device/],
  ] as const)("explains a cloud that is %s", async (mode, label, explanation) => {
    await renderSettings({ configureServices: ({ cloudStore }) => (cloudStore.mode = mode) });
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it("is Unavailable once a slow cloud has taken 15 seconds", async () => {
    const app = await renderSettings();
    app.cloudStore.mode = "slow";
    await pressButton("Sync now");
    expect(getButton("Syncing…")).toBeOnTheScreen();

    await advanceClock(15_000);
    expect(screen.getByText(/^Unavailable/)).toBeOnTheScreen();
  });

  it("is On again when the network returns", async () => {
    const app = await renderSettings({
      configureServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });
    await runAction(() => app.networkMonitor.setOnline(true));
    expect(screen.getByText(/^On ·/)).toBeOnTheScreen();
  });

  it("is On once a directory is chosen", async () => {
    await renderSettings({
      configureServices(services) {
        services.cloudStore.mode = "unavailable";
        services.chooseDirectory = async () => {
          services.cloudStore.mode = "available";
          return true;
        };
      },
    });
    await pressButton("Choose folder");
    expect(screen.getByText(/^On ·/)).toBeOnTheScreen();
  });
});

describe("changes", () => {
  it("sends a new quote shortly after it is saved", async () => {
    const app = await renderApp();
    await addQuote("Slow is smooth");
    await advanceClock(10_000);
    expect(getCloudText(app)).toContain("Slow is smooth");
  });

  it("shows a pulled edit on Today", async () => {
    const app = await renderApp({ quotes: [quote] });
    await app.changeOnOtherDevice((journal) => editQuote(journal, quote.id, { text: "Edited." }));
    expect(screen.getByText("Edited.")).toBeOnTheScreen();
  });
});

describe("after an account change", () => {
  async function renderAccountQuestion() {
    const app = await renderSettings();
    app.cloudStore.changeAccount();
    await app.leaveAndReturn();
    return app;
  }

  it("sends nothing, and marks the Settings tab", async () => {
    const app = await renderAccountQuestion();
    expect(getTab(/sync needs attention/)).toBeOnTheScreen();
    expect(app.cloudStore.listRecords()).toEqual([]);
  });

  it("sends the journal on consent", async () => {
    const app = await renderAccountQuestion();
    await pressButton("Yes, sync");
    expect(getCloudText(app)).toContain(quote.text);
  });

  it("keeps the journal on the device on refusal", async () => {
    const app = await renderAccountQuestion();
    await pressButton("Keep on this device");
    await app.leaveAndReturn();
    expect(app.cloudStore.listRecords()).toEqual([]);
    expect(await app.readQuotes()).toEqual([quote]);
  });
});
