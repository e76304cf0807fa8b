import { FakeCloudStore } from "@/dev/fakeCloudStore";
import type { CloudStoreModule, SaveResult } from "@/modules/cloud-store";
import type { PushResult } from "@/types/cloudStore";

/** Stands in for the Swift module, with the result shapes that the module declares. */
export function createFakeCloudStoreModule(): CloudStoreModule {
  let zone: FakeCloudStore | undefined;
  return {
    getAccountStatus: async () => ({ value: "available" }),
    getUserId: async () => ({ value: "_user" }),
    async createZone() {
      zone ??= new FakeCloudStore();
      return { value: true };
    },
    async fetchChanges(changeToken, resultsLimit) {
      if (!zone) return { errors: [{ code: "zoneNotFound" }] };
      zone.pageSize = resultsLimit;
      const { records, cursor, hasMore } = await zone.pullRecords(changeToken ?? undefined);
      return { value: { records, changeToken: cursor, moreComing: hasMore } };
    },
    async saveRecords(records) {
      if (!zone) return { errors: [{ code: "zoneNotFound" }] };
      return { value: (await zone.pushRecords(records)).map(createSaveResult) };
    },
  };
}

function createSaveResult(result: PushResult): SaveResult {
  if (result.outcome === "saved") return { version: result.version };
  if (result.outcome === "conflict") return { serverRecord: result.cloudRecord };
  return { errors: [{ code: "other" }] };
}
