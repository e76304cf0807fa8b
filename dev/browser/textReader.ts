import { createWorker, OEM, PSM, type Line } from "tesseract.js";
import { convertToTextBlocks } from "@/services/platform/textReader";
import type { TextReader } from "@/types/textReader";
import { splitLineAtGaps } from "./splitLineAtGaps";

// dev/copyRecognitionAssets.js fills this directory.
const ASSET_PATH = "/recognition";

export const browserTextReader: TextReader = {
  async readText(imageUri) {
    const image = new Image();
    image.src = imageUri;
    await image.decode();

    const lines = await runTesseract(imageUri);
    return convertToTextBlocks({
      origin: "topLeft",
      imageWidth: image.naturalWidth,
      imageHeight: image.naturalHeight,
      lines: lines.flatMap((line) => splitLineAtGaps(line.words, line.rowAttributes.rowHeight)),
    });
  },
};

async function runTesseract(imageUri: string): Promise<Line[]> {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    workerPath: `${ASSET_PATH}/worker.min.js`,
    corePath: ASSET_PATH,
    langPath: ASSET_PATH,
    cacheMethod: "none",
    // A failed job already rejects. Without a handler it also throws an uncaught error.
    errorHandler: () => undefined,
  });
  try {
    // Without `debug_file`, Tesseract prints its diagnostics as console errors.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: "/dev/null" });
    const { data } = await worker.recognize(imageUri, {}, { blocks: true });
    return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
  } finally {
    await worker.terminate();
  }
}
