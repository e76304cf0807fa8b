import { Platform, Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ShareSheet } from "@/types/services";
import { appLifecycle } from "./appLifecycle";
import { shareFile } from "./fileTransfer";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
    // On Android `Share.share` resolves as the sheet opens, too early for `runWithoutLocking`.
    if (Platform.OS === "android") await waitForNextForeground();
  },
  async shareView(viewRef) {
    const content = await captureRef(viewRef, { format: "png", result: "base64" });
    await shareFile({ name: "keepline-quote.png", content, mimeType: "image/png" }, "base64");
  },
};

function waitForNextForeground(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe((status) => {
      if (status !== "active") return;
      unsubscribe();
      resolve();
    });
  });
}
