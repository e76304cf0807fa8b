import { screen } from "@testing-library/react-native";
import { createQuote } from "@/test/factories";
import { getHeading, openTab, pressButton, renderApp } from "@/test/harness";

const quote = createQuote();

function ThrowingSwitch(): never {
  throw new Error("Switch failed to render.");
}

async function renderThrowingScreen() {
  const app = await renderApp({
    quotes: [quote],
    configureServices: (services) => Object.assign(services, { Switch: ThrowingSwitch }),
  });
  // React logs the error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await openTab("Settings");
  return app;
}

it("shows the recovery screen when a screen throws", async () => {
  await renderThrowingScreen();
  expect(getHeading("Something went wrong")).toBeOnTheScreen();
});

it("exports the raw data after a screen throws", async () => {
  const app = await renderThrowingScreen();
  await pressButton("Export raw data");
  expect(app.fileTransfer.sharedFiles[0].content).toContain(quote.text);
});

it("returns to Today on Retry", async () => {
  await renderThrowingScreen();
  await pressButton("Retry");
  expect(screen.getByText(quote.text)).toBeOnTheScreen();
});
