import { screen } from "@testing-library/react-native";
import { BUCKET_KEYS } from "@/services/storage/storageKeys";
import { createQuote } from "@/test/factories";
import { doublePressButton, getHeading, pressButton, queryTabBar, renderApp } from "@/test/harness";

const CORRUPT_VALUE = "{truncated";
const quote = createQuote();

async function launchWithBucket(value: string) {
  const app = await renderApp({ quotes: [quote] });
  const emptyBucketKey = BUCKET_KEYS.find((key) => !app.storage.values.has(key))!;
  app.storage.values.set(emptyBucketKey, value);
  await app.relaunchApp();
  return { ...app, repairStorage: () => app.storage.values.delete(emptyBucketKey) };
}

it("shows the recovery screen, not an empty journal, for an unreadable bucket", async () => {
  await launchWithBucket(CORRUPT_VALUE);
  expect(getHeading("Couldn’t open your journal")).toBeOnTheScreen();
  expect(queryTabBar()).toBeUndefined();
});

it("asks for an update when a bucket has a newer schemaVersion", async () => {
  await launchWithBucket(JSON.stringify({ schemaVersion: 99, content: [] }));
  expect(getHeading(/Update Keepline/)).toBeOnTheScreen();
});

it("reports a failed Retry, and keeps the unreadable bucket", async () => {
  const app = await launchWithBucket(CORRUPT_VALUE);
  await pressButton("Retry");
  expect(screen.getByText(/still can’t be opened/)).toBeOnTheScreen();
  expect([...app.storage.values.values()]).toContain(CORRUPT_VALUE);
});

it("opens the journal on Retry once it is readable", async () => {
  const app = await launchWithBucket(CORRUPT_VALUE);
  app.repairStorage();
  await pressButton("Retry");
  expect(screen.getByText(quote.text)).toBeOnTheScreen();
});

it("exports the readable and the unreadable data", async () => {
  const app = await launchWithBucket(CORRUPT_VALUE);
  await pressButton("Export raw data");
  const [{ content }] = app.fileTransfer.sharedFiles;
  expect(content).toContain(quote.text);
  expect(content).toContain(CORRUPT_VALUE);
});

it("shares one file after a double tap on Export raw data", async () => {
  const app = await launchWithBucket(CORRUPT_VALUE);
  await doublePressButton("Export raw data");
  expect(app.fileTransfer.sharedFiles).toHaveLength(1);
});
