import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { ImageSize, PreparedImage, ScanImages } from "@/types/scan";
import { deleteAllTemporaryImages, deleteTemporaryImage } from "./temporaryImages";

// A limit on area keeps a long screenshot legible, where a limit on the longer side would not.
const MAX_PIXEL_COUNT = 6_000_000;
const JPEG_QUALITY = 0.92;

/** Deletes the copies that a killed process left behind, so call it once, at launch. */
export function createScanImages(): ScanImages {
  deleteAllTemporaryImages();
  return { pickImage, prepareImage, deleteImage: async (uri) => deleteTemporaryImage(uri) };
}

/** The system picker runs outside the app, so it needs no photo library permission. */
export async function pickImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
  return assets?.[0]?.uri;
}

/** Always re-encodes, because that applies the EXIF orientation to the pixels. */
export async function prepareImage(sourceUri: string): Promise<PreparedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    if (image.width * image.height > MAX_PIXEL_COUNT) {
      resizedImage = await context.resize(scaleToPixelLimit(image)).renderAsync();
    }
    const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    const { uri, width, height } = await (resizedImage ?? image).saveAsync(saveOptions);
    return { uri, width, height };
  } finally {
    // A decoded photo holds tens of megabytes until it is released or garbage-collected.
    resizedImage?.release();
    image?.release();
    context.release();
  }
}

function scaleToPixelLimit({ width, height }: ImageSize): ImageSize {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
