import type {
  AccountStatus,
  CloudKitResult,
  CloudStoreModule,
  SaveResult,
} from "@/modules/cloud-store";
import { splitIntoBatches } from "@/services/splitIntoBatches";
import type {
  CloudStore,
  CloudUnavailableReason,
  OutgoingRecord,
  PushResult,
} from "@/types/cloudStore";
import { isFatalError, mapCloudKitErrors } from "./cloudKitErrors";

const PAGE_RECORD_COUNT = 200;

const UNAVAILABLE_REASONS: Record<Exclude<AccountStatus, "available">, CloudUnavailableReason> = {
  noAccount: "noAccount",
  restricted: "restricted",
  couldNotDetermine: "temporary",
  temporarilyUnavailable: "temporary",
};

export function createCloudKitStore(nativeModule: CloudStoreModule): CloudStore {
  async function saveRecords(records: OutgoingRecord[]): Promise<PushResult[]> {
    const response = await nativeModule.saveRecords(records);
    if (isLimitExceeded(response) && records.length > 1) {
      const [firstHalf, secondHalf] = splitIntoBatches(records, Math.ceil(records.length / 2));
      return [...(await saveRecords(firstHalf)), ...(await saveRecords(secondHalf))];
    }

    const results = unwrapResult(response);
    const errors = results.flatMap((result) => ("errors" in result ? result.errors : []));
    // Records of this batch that were saved are acknowledged by the next pull.
    if (errors.some(isFatalError)) throw mapCloudKitErrors(errors);
    return results.map(mapSaveResult);
  }

  return {
    async getStatus() {
      const status = unwrapResult(await nativeModule.getAccountStatus());
      if (status !== "available")
        return { isAvailable: false, reason: UNAVAILABLE_REASONS[status] };
      return { isAvailable: true, accountId: unwrapResult(await nativeModule.getUserId()) };
    },
    async pullRecords(cursor) {
      // Only a first pull creates the zone, so that a zone which the user deleted stays deleted.
      if (cursor === undefined) unwrapResult(await nativeModule.createZone());
      const response = await nativeModule.fetchChanges(cursor ?? null, PAGE_RECORD_COUNT);
      const { records, changeToken, moreComing } = unwrapResult(response);
      return { records, cursor: changeToken, hasMore: moreComing };
    },
    pushRecords: saveRecords,
    // CloudKit keeps one version per record, so saving the marker erases the content.
    purgeRecords: saveRecords,
  };
}

function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if ("errors" in result) throw mapCloudKitErrors(result.errors);
  return result.value;
}

function isLimitExceeded(result: CloudKitResult<unknown>): boolean {
  return "errors" in result && result.errors.some(({ code }) => code === "limitExceeded");
}

function mapSaveResult(result: SaveResult): PushResult {
  if ("version" in result) return { outcome: "saved", version: result.version };
  if ("serverRecord" in result) return { outcome: "conflict", cloudRecord: result.serverRecord };
  return { outcome: "failed" };
}
