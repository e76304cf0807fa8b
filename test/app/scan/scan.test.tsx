import { screen } from "@testing-library/react-native";
import { createQuote } from "@/test/factories";
import {
  answerDialog,
  deferCalls,
  doublePressButton,
  fillField,
  getButton,
  getCheckbox,
  getField,
  getHeading,
  listDialogs,
  longPressElement,
  openTab,
  pressAndroidBack,
  pressButton,
  pressCheckbox,
  renderApp,
} from "@/test/harness";
import { FakeCameraView } from "@/test/harness/FakeCameraView";
import { createBlocks } from "@/test/services/scan/createBlocks";

const FIRST_LINE = "“Nothing great was ever achieved";
const SECOND_LINE = "without enthusiasm.”";
const SENTENCE = "Nothing great was ever achieved without enthusiasm.";

async function renderEditor() {
  const app = await renderApp();
  await openTab("Add");
  return app;
}

async function renderReview(lines?: string[]) {
  const app = await renderEditor();
  if (lines) app.textReader.blocks = createBlocks(lines);
  await pressButton("Photo");
  return app;
}

async function renderCameraReview() {
  const app = await renderEditor();
  await pressButton("Camera");
  await pressButton("Take photo");
  return app;
}

describe("the result", () => {
  it.each([
    ["photo", () => renderReview()],
    ["camera", renderCameraReview],
  ])("is stored with captureMethod %s", async (captureMethod, renderScan) => {
    const app = await renderScan();
    await pressButton("Use this text");
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([{ text: SENTENCE, captureMethod }]);
  });

  it("fills the author and source from a dash attribution", async () => {
    await renderReview([FIRST_LINE, SECOND_LINE, "", "— Ralph Waldo Emerson, Circles"]);
    await pressButton("Use this text");
    expect(getField("Author")).toHaveDisplayValue("Ralph Waldo Emerson");
    expect(getField("Source")).toHaveDisplayValue("Circles");
  });

  it("follows the text that was already typed", async () => {
    await renderEditor();
    await fillField("Quote", "Typed.");
    await pressButton("Photo");
    await pressButton("Use this text");
    expect(getField("Quote")).toHaveDisplayValue(`Typed.\n\n${SENTENCE}`);
  });

  it("is added once after a double tap", async () => {
    await renderReview();
    await doublePressButton("Use this text");
    expect(getField("Quote")).toHaveDisplayValue(SENTENCE);
  });

  it("returns to the quote that is being edited", async () => {
    const quote = createQuote();
    const app = await renderApp({ quotes: [quote] });
    await pressButton("Open");
    await pressButton("Edit quote");
    await pressButton("Photo");
    await pressButton("Use this text");
    await pressButton("Save");
    expect(await app.readQuotes()).toMatchObject([
      { id: quote.id, text: `${quote.text}\n\n${SENTENCE}` },
    ]);
  });
});

describe("lines", () => {
  it("preselects the lines of the quote", async () => {
    await renderReview();
    const lines = screen.getAllByRole("checkbox", { checked: true });
    expect(lines.map(({ props }) => props.accessibilityLabel)).toEqual([FIRST_LINE, SECOND_LINE]);
  });

  it("includes a tapped line", async () => {
    await renderReview();
    await pressCheckbox("Reply");
    expect(getField("Quote")).toHaveDisplayValue(/enthusiasm.*Reply$/s);
  });

  it("excludes a tapped line that was selected", async () => {
    await renderReview();
    await pressCheckbox(SECOND_LINE);
    expect(getField("Quote")).toHaveDisplayValue(/ever achieved$/);
  });

  it("selects a run of lines with a long press", async () => {
    await renderReview(["one two three", "four five six", "seven and ten", "then the rest"]);
    await pressButton("Clear");
    await pressCheckbox("one two three");
    await longPressElement(getCheckbox("seven and ten"));
    expect(getField("Quote")).toHaveDisplayValue("one two three four five six seven and ten");
  });

  it("cannot confirm an empty selection", async () => {
    await renderReview();
    await pressButton("Clear");
    expect(getButton("Use this text")).toBeDisabled();
  });
});

describe("corrections", () => {
  beforeEach(async () => {
    await renderReview();
    await fillField("Quote", "Corrected.");
  });

  it("reach the editor", async () => {
    await pressButton("Use this text");
    expect(getHeading("New quote")).toBeOnTheScreen();
    expect(getField("Quote")).toHaveDisplayValue("Corrected.");
  });

  it("survive a toggle on Keep my text", async () => {
    await pressCheckbox("Reply");
    await answerDialog("Keep my text");
    expect(getField("Quote")).toHaveDisplayValue("Corrected.");
  });

  it("are replaced by a toggle on Replace", async () => {
    await pressCheckbox("Reply");
    await answerDialog("Replace");
    expect(getField("Quote")).toHaveDisplayValue(/Reply$/);
  });

  it.each(["Cancel", "Choose another photo"])("raise a question on %s", async (label) => {
    await pressButton(label);
    expect(listDialogs()).toHaveLength(1);
    expect(getField("Quote")).toHaveDisplayValue("Corrected.");
  });
});

describe("a corrected author", () => {
  beforeEach(async () => {
    await renderReview([FIRST_LINE, SECOND_LINE, "", "— Ralph Waldo Emerson, Circles"]);
    await fillField("Author", "R. W. Emerson");
  });

  it("survives a toggle without a question", async () => {
    await pressCheckbox(SECOND_LINE);
    expect(listDialogs()).toEqual([]);
    expect(getField("Author")).toHaveDisplayValue("R. W. Emerson");
  });

  it.each(["Cancel", "Choose another photo"])("raises a question on %s", async (label) => {
    await pressButton(label);
    expect(listDialogs()).toHaveLength(1);
  });
});

describe("pages", () => {
  it("continues a quote on the next page", async () => {
    const app = await renderReview(["I went to the woods because I"]);
    app.textReader.blocks = createBlocks(["wished to live deliberately."]);
    await pressButton("Add next page");
    await pressButton("Use this text");
    expect(getField("Quote")).toHaveDisplayValue(
      "I went to the woods because I wished to live deliberately.",
    );
  });

  it("keeps the first page when the next has no text", async () => {
    const app = await renderReview();
    app.textReader.blocks = [];
    await pressButton("Add next page");
    await pressButton("Back to my text");
    expect(getField("Quote")).toHaveDisplayValue(SENTENCE);
  });

  it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["Android back", pressAndroidBack],
  ])("returns from the next page's camera to the first page on %s", async (_method, goBack) => {
    await renderCameraReview();
    await pressButton("Add next page");
    await goBack();
    expect(getField("Quote")).toHaveDisplayValue(SENTENCE);
  });

  it("replaces the page on Retake", async () => {
    const app = await renderCameraReview();
    app.textReader.blocks = createBlocks(["The second picture is sharper."]);
    await pressButton("Retake");
    await pressButton("Take photo");
    expect(getField("Quote")).toHaveDisplayValue("The second picture is sharper.");
  });
});

describe("the camera", () => {
  it("switches the torch on", async () => {
    await renderEditor();
    await pressButton("Camera");
    await pressButton("Turn torch on");
    expect(screen.UNSAFE_getByType(FakeCameraView).props.enableTorch).toBe(true);
  });

  it("checks a denied permission again on return", async () => {
    const app = await renderEditor();
    app.cameraPermission.promptResponse = "denied";
    await pressButton("Camera");
    await pressButton("Open Settings");
    app.cameraPermission.status = "granted";
    await app.leaveAndReturn();
    expect(getButton("Take photo")).toBeEnabled();
  });
});

describe("bad input", () => {
  it("says that an image has no text", async () => {
    await renderReview([]);
    expect(getHeading("No text found — try again or type it.")).toBeOnTheScreen();
  });

  it("reads another image on Try again", async () => {
    const app = await renderReview([]);
    app.textReader.blocks = createBlocks([FIRST_LINE, SECOND_LINE]);
    await pressButton("Try again");
    expect(getField("Quote")).toHaveDisplayValue(SENTENCE);
  });

  it("reports an unreadable image, with the draft intact", async () => {
    const app = await renderEditor();
    app.scanImages.isImageUnreadable = true;
    await fillField("Quote", "Typed.");
    await pressButton("Photo");
    expect(getHeading("Couldn’t read this image")).toBeOnTheScreen();

    await pressButton("Type it");
    expect(getField("Quote")).toHaveDisplayValue("Typed.");
  });

  it("stays in the editor when the picker is cancelled", async () => {
    const app = await renderEditor();
    app.scanImages.isPickerCancelled = true;
    await pressButton("Photo");
    expect(getHeading("New quote")).toBeOnTheScreen();
  });

  it("opens one picker after a double tap on Photo", async () => {
    const app = await renderEditor();
    const pickImage = jest.spyOn(app.scanImages, "pickImage");
    await doublePressButton("Photo");
    expect(pickImage).toHaveBeenCalledTimes(1);
  });
});

describe("temporary images", () => {
  it("are deleted after a scan of two pages", async () => {
    const app = await renderCameraReview();
    await pressButton("Add next page");
    await pressButton("Take photo");
    await pressButton("Use this text");
    expect(app.scanImages.temporaryUris.size).toBe(0);
  });

  it("are deleted after Cancel", async () => {
    const app = await renderReview();
    await pressButton("Cancel");
    expect(app.scanImages.temporaryUris.size).toBe(0);
  });

  it("are deleted when the user leaves during recognition", async () => {
    const app = await renderEditor();
    const resumeRecognition = deferCalls(app.textReader, "readText");
    await pressButton("Photo");
    expect(getHeading("Reading the text…")).toBeOnTheScreen();

    await pressButton("Cancel");
    await resumeRecognition();
    expect(app.scanImages.temporaryUris.size).toBe(0);
  });
});
