import { recognizeImage } from "@/services/capture/recognizeImage";
import { FakeScanImages } from "@/test/fakeScanImages";
import { FakeTextReader } from "@/test/fakeTextReader";

let scanImages: FakeScanImages;
let textReader: FakeTextReader;

beforeEach(() => {
  scanImages = new FakeScanImages();
  textReader = new FakeTextReader();
});

async function recognizeNewImage() {
  const imageUri = scanImages.createTemporaryImage();
  const recognition = await recognizeImage({ scanImages, textReader }, imageUri);
  return { ...recognition, remainingUris: [...scanImages.temporaryUris] };
}

it("returns the blocks, and keeps only the prepared image", async () => {
  const uri = "file:///cache/image-2.jpg";
  expect(await recognizeNewImage()).toMatchObject({
    outcome: "recognized",
    blocks: textReader.blocks,
    image: { uri },
    remainingUris: [uri],
  });
});

it("reports noText and keeps no image when there are no blocks", async () => {
  textReader.blocks = [];
  expect(await recognizeNewImage()).toEqual({ outcome: "noText", remainingUris: [] });
});

it("reports unreadable and keeps no image when decoding fails", async () => {
  scanImages.isImageUnreadable = true;
  expect(await recognizeNewImage()).toEqual({ outcome: "unreadable", remainingUris: [] });
});

it("reports unreadable and keeps no image when recognition fails", async () => {
  textReader.isFailing = true;
  expect(await recognizeNewImage()).toEqual({ outcome: "unreadable", remainingUris: [] });
});
