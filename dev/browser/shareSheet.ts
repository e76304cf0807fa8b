import { captureRef } from "react-native-view-shot";
import type { ShareSheet } from "@/types/services";
import { showNotice } from "./AlertDialog";
import { downloadUrl } from "./fileTransfer";

export const browserShareSheet: ShareSheet = {
  shareText: (text) => showNotice("Shared text", text),
  async shareView(viewRef) {
    downloadUrl(
      await captureRef(viewRef, { format: "png", result: "data-uri" }),
      "keepline-quote.png",
    );
  },
};
