import {
  advanceClock,
  answerDialog,
  fillField,
  getField,
  getHeading,
  openTab,
  pressButton,
  renderApp,
} from "@/test/harness";

const DRAFT_DELAY_MS = 1_000;

async function renderCorrectedScan(typedText = "") {
  const app = await renderApp();
  await openTab("Add");
  await fillField("Quote", typedText);
  await pressButton("Photo");
  await fillField("Quote", "Corrected.");
  await advanceClock(DRAFT_DELAY_MS);
  return app;
}

it("opens corrected text in Add after a relaunch, below the typed text", async () => {
  const app = await renderCorrectedScan("Typed.");
  await app.relaunchApp();
  expect(getField("Quote")).toHaveDisplayValue("Typed.\n\nCorrected.");
});

it("restores corrected text only once", async () => {
  const app = await renderCorrectedScan();
  await app.relaunchApp();
  await advanceClock(DRAFT_DELAY_MS);
  await app.relaunchApp();
  expect(getField("Quote")).toHaveDisplayValue("Corrected.");
});

it("does not restore discarded corrections", async () => {
  const app = await renderCorrectedScan();
  await pressButton("Cancel");
  await answerDialog("Discard");
  await app.relaunchApp();
  expect(getHeading("Today")).toBeOnTheScreen();
});
