import type { CloudUnavailableReason } from "@/types/cloudStore";
import { CloudStoreError } from "./CloudStoreError";

export type SyncStatus =
  | { kind: "on" }
  | { kind: "off" }
  /** "deviceStorage": the device could not read or write its own storage. */
  | { kind: "unavailable"; reason: CloudUnavailableReason | "deviceStorage" }
  | { kind: "full" }
  /** Nothing is exchanged until the user answers the account question. */
  | { kind: "paused"; reason: "accountChanged" | "cloudDeleted" };

export function getFailureStatus(error: unknown): SyncStatus {
  if (!(error instanceof CloudStoreError)) return { kind: "unavailable", reason: "deviceStorage" };
  switch (error.code) {
    case "quota":
      return { kind: "full" };
    case "accountChanged":
    case "cloudDeleted":
      return { kind: "paused", reason: error.code };
    case "cursorExpired":
      return { kind: "unavailable", reason: "temporary" };
    default:
      return { kind: "unavailable", reason: error.code };
  }
}
