import { ImageManipulator, type ImageRef } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { getTextReaderModule } from "@/modules/text-reader";
import type { ImageSize, PreparedImage, ScanImages } from "@/types/scan";
import {
  allocateTemporaryFile,
  deleteAllTemporaryImages,
  deleteTemporaryImage,
} from "./temporaryImages";

// A limit on area keeps a long screenshot legible, where a limit on the longer side would not.
const MAX_PIXEL_COUNT = 6_000_000;
const JPEG_QUALITY = 0.92;
// Replaces transparency. Both dark and light text are legible on this gray.
const BACKGROUND_COLOR = "#AAAAAA";

/** Saves `image` on an opaque background, and returns the URI of the copy. */
type SaveImage = (image: ImageRef, backgroundColor: string) => Promise<string>;

/** Deletes the copies that a killed process left behind, so call it once, at launch. */
export function createScanImages(): ScanImages {
  deleteAllTemporaryImages();
  return {
    pickImage,
    prepareImage: (uri) => prepareImage(uri, saveTemporaryJpeg),
    deleteImage: async (uri) => deleteTemporaryImage(uri),
  };
}

/** The system picker runs outside the app, so it needs no photo library permission. */
export async function pickImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
  return assets?.[0]?.uri;
}

/** Always re-encodes, because that applies the EXIF orientation to the pixels. */
export async function prepareImage(
  sourceUri: string,
  saveImage: SaveImage,
): Promise<PreparedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    sourceImage = await context.renderAsync();
    if (sourceImage.width * sourceImage.height > MAX_PIXEL_COUNT) {
      resizedImage = await context.resize(scaleToPixelLimit(sourceImage)).renderAsync();
    }
    const image = resizedImage ?? sourceImage;
    const uri = await saveImage(image, BACKGROUND_COLOR);
    return { uri, width: image.width, height: image.height };
  } finally {
    // A decoded photo holds tens of megabytes until it is released or garbage-collected.
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}

/** The manipulator's `saveAsync` takes no background color, and can hide text on transparency. */
async function saveTemporaryJpeg(image: ImageRef, backgroundColor: string): Promise<string> {
  const { uri } = allocateTemporaryFile(".jpg");
  await getTextReaderModule().writeJpeg(image, uri, backgroundColor, JPEG_QUALITY);
  return uri;
}

function scaleToPixelLimit({ width, height }: ImageSize): ImageSize {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
