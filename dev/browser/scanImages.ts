import { ImageManipulator, type ImageRef } from "expo-image-manipulator";
import { pickImage, prepareImage } from "@/services/platform/scanImages";
import type { ScanImages } from "@/types/scan";

/** In a browser, temporary copies are object URLs instead of files. */
export const browserScanImages: ScanImages = {
  pickImage,
  prepareImage: (uri) => prepareImage(uri, saveImage),
  deleteImage: async (uri) => URL.revokeObjectURL(uri),
};

/** `extent` exists only in a browser. */
async function saveImage(image: ImageRef, backgroundColor: string): Promise<string> {
  const { width, height } = image;
  const context = ImageManipulator.manipulate(image).extent({ width, height, backgroundColor });
  const opaqueImage = await context.renderAsync();
  return (await opaqueImage.saveAsync()).uri;
}
