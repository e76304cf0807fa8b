import type { PreparedImage, ScanImages } from "@/types/scan";
import type { TextBlock, TextReader } from "@/types/textReader";

type Recognition =
  | { outcome: "recognized"; image: PreparedImage; blocks: TextBlock[] }
  | { outcome: "noText" | "unreadable" };

/** Deletes `imageUri`. The caller deletes the returned `image` when it no longer shows it. */
export async function recognizeImage(
  { scanImages, textReader }: { scanImages: ScanImages; textReader: TextReader },
  imageUri: string,
): Promise<Recognition> {
  const image = await scanImages.prepareImage(imageUri).catch(() => undefined);
  await scanImages.deleteImage(imageUri);
  if (!image) return { outcome: "unreadable" };

  const blocks = await textReader.readText(image.uri).catch(() => undefined);
  if (blocks?.length) return { outcome: "recognized", image, blocks };
  await scanImages.deleteImage(image.uri);
  return { outcome: blocks ? "noText" : "unreadable" };
}
