import type { CloudUnavailableReason } from "@/types/cloudStore";

export type CloudErrorCode =
  | CloudUnavailableReason
  /** The user's cloud storage is full. */
  | "quota"
  /** The cursor and the record versions no longer describe the store. */
  | "cursorExpired"
  /** The user deleted the journal from the cloud. A pull without a cursor starts a new one. */
  | "cloudDeleted"
  | "accountChanged";

export class CloudStoreError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    /** The time for which the store must not be called. */
    readonly retryAfterMs?: number,
  ) {
    super(`The cloud store call failed with code ${code}.`);
  }
}
