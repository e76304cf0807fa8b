import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ShareSheet } from "@/types/services";
import { shareFile } from "./fileTransfer";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareView(viewRef) {
    const content = await captureRef(viewRef, { format: "png", result: "base64" });
    await shareFile({ name: "keepline-quote.png", content, mimeType: "image/png" }, "base64");
  },
};
