import { pickImage, prepareImage } from "@/services/platform/scanImages";
import type { ScanImages } from "@/types/scan";

/** In a browser, temporary copies are object URLs instead of files. */
export const browserScanImages: ScanImages = {
  pickImage,
  prepareImage,
  deleteImage: async (uri) => URL.revokeObjectURL(uri),
};
