import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { getTextReaderModule } from "@/modules/text-reader";
import { createScanImages } from "@/services/platform/scanImages";
import type { ImageSize } from "@/types/scan";

jest.mock("@/modules/text-reader");
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const SOURCE_URI = "file:///cache/ImagePicker/source.png";

const writeJpeg = jest.fn(async (_image, fileUri, _backgroundColor) => new File(fileUri).create());
jest.mocked(getTextReaderModule).mockReturnValue({ writeJpeg, recognizeLines: jest.fn() });

const { pickImage, prepareImage, deleteImage } = createScanImages();

function mockManipulator(sourceSize: ImageSize) {
  let size = sourceSize;
  const release = jest.fn();
  const context = {
    resize(targetSize: ImageSize) {
      size = targetSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({ ...size, release })),
    release,
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

function createFile(...segments: ConstructorParameters<typeof File>) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe("pickImage", () => {
  it("returns the URI of the picked image", async () => {
    const assets = [{ uri: SOURCE_URI, width: 1170, height: 2532 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    expect(await pickImage()).toBe(SOURCE_URI);
  });

  it("returns undefined when the picker is cancelled", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickImage()).toBeUndefined();
  });
});

describe("prepareImage", () => {
  it("re-encodes a small image without upscaling it", async () => {
    mockManipulator({ width: 640, height: 480 });

    expect(await prepareImage(SOURCE_URI)).toMatchObject({ width: 640, height: 480 });
  });

  it("downscales a large photo to 6 megapixels", async () => {
    mockManipulator({ width: 4000, height: 6000 });

    expect(await prepareImage(SOURCE_URI)).toMatchObject({ width: 2000, height: 3000 });
  });

  it("saves the downscaled image instead of the source", async () => {
    mockManipulator({ width: 4000, height: 6000 });

    await prepareImage(SOURCE_URI);

    const [image] = writeJpeg.mock.lastCall!;
    expect(image).toMatchObject({ width: 2000, height: 3000 });
  });

  it("replaces transparency with gray", async () => {
    mockManipulator({ width: 640, height: 480 });

    await prepareImage(SOURCE_URI);

    const [, , backgroundColor] = writeJpeg.mock.lastCall!;
    expect(backgroundColor).toBe("#AAAAAA");
  });

  it("keeps most of a long screenshot's width", async () => {
    mockManipulator({ width: 1080, height: 9600 });

    expect((await prepareImage(SOURCE_URI)).width).toBeGreaterThan(800);
  });

  it("releases the context and both decoded images", async () => {
    const { release } = mockManipulator({ width: 4000, height: 6000 });

    await prepareImage(SOURCE_URI);

    expect(release).toHaveBeenCalledTimes(3);
  });

  it("rejects when the image is unreadable", async () => {
    const { renderAsync } = mockManipulator({ width: 0, height: 0 });
    renderAsync.mockRejectedValue(new Error("Cannot decode the image."));

    await expect(prepareImage(SOURCE_URI)).rejects.toThrow("Cannot decode the image.");
  });
});

describe("deleteImage", () => {
  it.each(["Camera", "ImagePicker", "ScanImages"])(
    "deletes a copy in the %s cache directory",
    async (directoryName) => {
      const copy = createFile(Paths.cache, directoryName, "page.jpg");

      await deleteImage(copy.uri);

      expect(copy.exists).toBe(false);
    },
  );

  it("deletes a prepared image", async () => {
    mockManipulator({ width: 640, height: 480 });
    const { uri } = await prepareImage(SOURCE_URI);

    await deleteImage(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it("keeps a file outside the cache", async () => {
    const original = createFile(Paths.document, "Camera", "page.jpg");

    await deleteImage(original.uri);

    expect(original.exists).toBe(true);
  });

  it("resolves when the file is already deleted", async () => {
    const { uri } = new File(Paths.cache, "Camera", "missing.jpg");

    await expect(deleteImage(uri)).resolves.toBeUndefined();
  });
});

describe("createScanImages", () => {
  it("deletes the copies of an earlier process", () => {
    const copy = createFile(Paths.cache, "Camera", "page.jpg");

    createScanImages();

    expect(copy.exists).toBe(false);
  });

  it("keeps other cached files", () => {
    const exportFile = createFile(Paths.cache, "export.json");

    createScanImages();

    expect(exportFile.exists).toBe(true);
  });
});
