import * as Linking from "expo-linking";
import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
  type ShareType,
} from "expo-sharing";
import { AppState } from "react-native";
import { createTaskQueue } from "@/services/taskQueue";
import type { IncomingShare, IncomingShares } from "@/types/scan";
import { copySharedImage } from "./temporaryImages";

// One share triggers both events of `subscribe`, so calls to `takeShare` overlap.
const enqueueTask = createTaskQueue();

export const incomingShares: IncomingShares = {
  takeShare: () => enqueueTask(takePendingShare),

  subscribe(listener) {
    // A share opens keepline://expo-sharing, also while the app is active in split screen.
    const urlSubscription = Linking.addEventListener("url", () => listener());
    // If iOS does not let the share extension open the app, the share waits for the user to do so.
    const stateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "active") listener();
    });
    return () => {
      urlSubscription.remove();
      stateSubscription.remove();
    };
  },
};

async function takePendingShare(): Promise<IncomingShare | undefined> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return undefined;
  try {
    return await convertToShare(payloads);
  } finally {
    // On iOS this also deletes the shared files, so it must follow the copy.
    clearSharedPayloads();
  }
}

/** Prefers text, which needs no recognition. A link on its own becomes text, and is never loaded. */
async function convertToShare(payloads: SharePayload[]): Promise<IncomingShare | undefined> {
  const texts = getValues(payloads, "text");
  if (texts.length > 0) return { type: "text", text: texts.join("\n") };

  const [imageUri] = getValues(payloads, "image");
  if (imageUri) return { type: "image", uri: await copySharedImage(imageUri) };

  const [url] = getValues(payloads, "url");
  return url ? { type: "text", text: url } : undefined;
}

function getValues(payloads: SharePayload[], shareType: ShareType): string[] {
  return payloads
    .filter((payload) => payload.shareType === shareType && payload.value.trim() !== "")
    .map((payload) => payload.value);
}
