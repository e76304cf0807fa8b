import { screen } from "@testing-library/react-native";
import { createQuote } from "@/test/factories";
import { createPickedFile } from "@/test/fakeFileTransfer";
import {
  answerDialog,
  deferCalls,
  doublePressButton,
  getButton,
  getHeading,
  listDialogs,
  openTab,
  pressAndroidBack,
  pressButton,
  pressSettingsRow,
  renderApp,
} from "@/test/harness";

const CSV = "Quote,Author\nSlow is smooth,Anon\nKnow thyself,Thales\n";
const AMBIGUOUS_CSV = "Quote,Date\nSlow is smooth,03/04/2026\n";

const serializeExport = (content: object) =>
  JSON.stringify({ format: "quote-journal", schemaVersion: 1, ...content });

async function renderImport(content?: string) {
  const app = await renderApp();
  if (content) app.fileTransfer.pickedFile = createPickedFile(content);
  await pressButton("Import your collection");
  return app;
}

async function importFile() {
  await pressButton("Choose a file");
  await pressButton(/^Import \d/);
}

describe("import", () => {
  it("gives the steps for a source", async () => {
    await renderImport();
    await pressButton("Kindle");
    expect(screen.getByText(/Connect your Kindle/)).toBeOnTheScreen();
  });

  it("does nothing when the picker is cancelled", async () => {
    await renderImport();
    await pressButton("Choose a file");
    expect(getButton("Choose a file")).toBeOnTheScreen();
  });

  it("opens one picker after a double tap", async () => {
    const app = await renderImport(CSV);
    const pickFile = jest.spyOn(app.fileTransfer, "pickFile");
    await doublePressButton("Choose a file");
    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it("shows what was found before it writes", async () => {
    const app = await renderImport(CSV);
    await pressButton("Choose a file");
    expect(screen.getByLabelText("2 quotes")).toBeOnTheScreen();
    expect(await app.readQuotes()).toEqual([]);
  });

  it("returns from the preview to the sources on Android back", async () => {
    await renderImport(CSV);
    await pressButton("Choose a file");
    await pressAndroidBack();
    expect(getButton("Choose a file")).toBeOnTheScreen();
  });

  it("shows progress, which Android back does not close", async () => {
    const app = await renderImport(CSV);
    deferCalls(app.storage, "writeValues");
    await importFile();
    await pressAndroidBack();
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("returns to Library on Done", async () => {
    await renderImport(CSV);
    await importFile();
    await pressButton("Done");
    expect(getHeading("Library")).toBeOnTheScreen();
    expect(getButton("Know thyself")).toBeOnTheScreen();
  });

  it("skips the quotes of a file that is imported again", async () => {
    await renderImport(CSV);
    await importFile();
    await pressButton("Done");
    await pressSettingsRow("Import");
    await importFile();
    expect(screen.getByLabelText("0 added")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 skipped")).toBeOnTheScreen();
  });

  it("counts an invalid record and lists its error", async () => {
    const quotes = [createQuote(), createQuote({ author: "x".repeat(201) })];
    await renderImport(serializeExport({ quotes }));
    await importFile();
    expect(screen.getByLabelText("1 invalid")).toBeOnTheScreen();
    expect(screen.getByText(/author is longer than 200/)).toBeOnTheScreen();
  });

  it("shows a legacy note as a reflection", async () => {
    const quote = { ...createQuote(), notes: "An old note." };
    await renderImport(serializeExport({ quotes: [quote] }));
    await importFile();
    await pressButton("Done");
    await pressButton(quote.text);
    expect(screen.getByText("An old note.")).toBeOnTheScreen();
  });

  it.each([
    ["a file over 20 MB", { ...createPickedFile(CSV), size: 21_000_000 }, /larger than 20 MB/],
    ["a newer export", createPickedFile(serializeExport({ schemaVersion: 99 })), /newer version/],
    ["another encoding", createPickedFile(Buffer.from("Quote\nCafé\n", "latin1")), /UTF-8/],
  ])("refuses %s and names the cause", async (_kind, file, expectedMessage) => {
    const app = await renderImport();
    app.fileTransfer.pickedFile = file;
    await pressButton("Choose a file");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ["Day first", "3 April 2026"],
    ["Month first", "4 March 2026"],
  ])("asks about an ambiguous date, and applies %s", async (answer, expectedDate) => {
    await renderImport(AMBIGUOUS_CSV);
    await pressButton("Choose a file");
    await answerDialog(answer);
    await pressButton("Import 1 quote");
    await pressButton("Done");
    expect(screen.getByLabelText(expectedDate)).toBeOnTheScreen();
  });

  it("asks nothing when the user left while the file was read", async () => {
    const app = await renderImport(AMBIGUOUS_CSV);
    const resumeRead = deferCalls(app.fileTransfer.pickedFile!, "readText");
    await pressButton("Choose a file");
    await pressAndroidBack();
    await resumeRead();
    expect(listDialogs()).toEqual([]);
  });

  it("completes an interrupted import on Try again", async () => {
    const app = await renderImport(CSV);
    app.storage.remainingWriteCount = 1;
    await importFile();
    app.storage.remainingWriteCount = Infinity;
    await pressButton("Try again");
    expect(await app.readQuotes()).toHaveLength(2);
  });
});

describe("export", () => {
  const quote = createQuote();

  it.each([
    ["Export JSON", /\.json$/],
    ["Export Markdown", /\.md$/],
  ])("shares one file after a double tap on %s", async (title, expectedName) => {
    const app = await renderApp({ quotes: [quote] });
    await openTab("Settings");
    await doublePressButton(title);
    expect(app.fileTransfer.sharedFiles).toMatchObject([
      { name: expect.stringMatching(expectedName), content: expect.stringContaining(quote.text) },
    ]);
  });

  it("shows when the last export was made", async () => {
    await renderApp({ quotes: [quote] });
    await pressSettingsRow("Export JSON");
    expect(screen.getByText("Last exported today")).toBeOnTheScreen();
  });

  it("updates that day when the app returns on the next one", async () => {
    const app = await renderApp({ quotes: [quote], settings: { syncEnabled: false } });
    await pressSettingsRow("Export JSON");
    jest.setSystemTime(new Date(2027, 0, 10));
    await app.leaveAndReturn();
    expect(screen.getByText("Last exported yesterday")).toBeOnTheScreen();
  });

  it("reports a failure, and records no export", async () => {
    const app = await renderApp({ quotes: [quote] });
    app.fileTransfer.shareError = new Error("The disk is full.");
    await pressSettingsRow("Export JSON");
    expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
    expect(screen.getByText(/Not exported yet/)).toBeOnTheScreen();
  });
});
