import { getTextReaderModule, type RecognizedLine } from "@/modules/text-reader";
import { textReader } from "@/services/platform/textReader";

jest.mock("@/modules/text-reader");

const IMAGE_URI = "file:///cache/page.jpg";
const PIXEL_LINE = { text: "Trust thyself", x: 100, y: 400, width: 400, height: 200 };

const recognizeLines = jest.fn();
jest.mocked(getTextReaderModule).mockReturnValue({ recognizeLines, writeJpeg: jest.fn() });

function readMlKitLines(lines: RecognizedLine[]) {
  recognizeLines.mockResolvedValue({
    origin: "topLeft",
    imageWidth: 800,
    imageHeight: 1600,
    lines,
  });
  return textReader.readText(IMAGE_URI);
}

it("converts ML Kit's pixels to fractions of the image", async () => {
  expect(await readMlKitLines([PIXEL_LINE])).toEqual([
    { text: "Trust thyself", box: { x: 0.125, y: 0.25, width: 0.5, height: 0.125 } },
  ]);
});

it("moves Vision's origin from the bottom left to the top left", async () => {
  recognizeLines.mockResolvedValue({
    origin: "bottomLeft",
    imageWidth: 1,
    imageHeight: 1,
    lines: [{ text: "Trust thyself", x: 0.125, y: 0.625, width: 0.5, height: 0.125 }],
  });

  const [{ box }] = await textReader.readText(IMAGE_URI);

  expect(box).toEqual({ x: 0.125, y: 0.25, width: 0.5, height: 0.125 });
});

it("clips a box that extends past the image", async () => {
  const [{ box }] = await readMlKitLines([{ ...PIXEL_LINE, x: -200, y: 1500 }]);

  expect(box).toEqual({ x: 0, y: 0.9375, width: 0.25, height: 0.0625 });
});

it("omits a line outside the image", async () => {
  expect(await readMlKitLines([{ ...PIXEL_LINE, x: 900 }])).toEqual([]);
});

it("omits a blank line", async () => {
  expect(await readMlKitLines([{ ...PIXEL_LINE, text: " " }])).toEqual([]);
});

it("rejects when the engine fails", async () => {
  recognizeLines.mockRejectedValue(new Error("Cannot decode the image."));

  await expect(textReader.readText(IMAGE_URI)).rejects.toThrow("Cannot decode the image.");
});
