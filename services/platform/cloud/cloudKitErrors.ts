import { millisecondsInSecond } from "date-fns/constants";
import type { CloudKitError, CloudKitErrorCode } from "@/modules/cloud-store";
import { CloudStoreError, type CloudErrorCode } from "@/services/sync/CloudStoreError";

// The first match decides. Any other code is temporary.
const ERROR_CODES: [CloudKitErrorCode, CloudErrorCode][] = [
  ["notAuthenticated", "noAccount"],
  ["managedAccountRestricted", "restricted"],
  ["userDeletedZone", "cloudDeleted"],
  // CloudKit also reports a missing zone after a reset of the user's encryption keys.
  ["zoneNotFound", "cursorExpired"],
  ["changeTokenExpired", "cursorExpired"],
  ["quotaExceeded", "quota"],
  ["networkUnavailable", "offline"],
  ["networkFailure", "offline"],
];

/** Returns one error for the errors of a request, with the longest delay that any asks for. */
export function mapCloudKitErrors(errors: CloudKitError[]): CloudStoreError {
  const match = ERROR_CODES.find(([code]) => errors.some((error) => error.code === code));
  const delays = errors.flatMap(({ retryAfterSeconds }) => retryAfterSeconds ?? []);
  const retryAfterMs = delays.length > 0 ? Math.max(...delays) * millisecondsInSecond : undefined;
  return new CloudStoreError(match?.[1] ?? "temporary", retryAfterMs);
}

/** False for an error of one record after which the other records can still be sent. */
export function isFatalError({ code, retryAfterSeconds }: CloudKitError): boolean {
  return retryAfterSeconds !== undefined || ERROR_CODES.some(([fatalCode]) => fatalCode === code);
}
