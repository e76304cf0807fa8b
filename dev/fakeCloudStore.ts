import { CloudStoreError } from "@/services/sync/CloudStoreError";
import type {
  CloudPage,
  CloudRecord,
  CloudStatus,
  CloudStore,
  OutgoingRecord,
  PushResult,
} from "@/types/cloudStore";

// Longer than the engine's timeout: a slow push is applied, but its response comes too late.
const SLOW_RESPONSE_MS = 20_000;

type FakeCloudMode = "available" | "unavailable" | "full" | "slow";

/** An in-memory cloud that behaves like a CloudKit zone: one version per key, and a change log. */
export class FakeCloudStore implements CloudStore {
  mode: FakeCloudMode = "available";
  pageSize = 200;

  private accountNumber = 1;
  private zone = createZone();
  private isZoneDeleted = false;

  /** Signs in to a new account, whose cloud is empty. */
  changeAccount(): void {
    this.accountNumber++;
    this.zone = createZone();
  }

  /** Acts as the user who deletes the app's cloud data in the system settings. */
  deleteZone(): void {
    this.zone = createZone();
    this.isZoneDeleted = true;
  }

  listRecords(): CloudRecord[] {
    return Array.from(this.zone.recordsByKey.values());
  }

  async getStatus(): Promise<CloudStatus> {
    return this.mode === "unavailable"
      ? { isAvailable: false, reason: "noAccount" }
      : { isAvailable: true, accountId: `account-${this.accountNumber}` };
  }

  async pullRecords(cursor?: string): Promise<CloudPage> {
    if (cursor === undefined) this.isZoneDeleted = false;
    const { id, changedKeys, recordsByKey } = this.openZone();
    const [zoneId, offset] = cursor?.split(":") ?? [id, 0];
    if (zoneId !== id) throw new CloudStoreError("cursorExpired");

    const endOffset = Math.min(Number(offset) + this.pageSize, changedKeys.length);
    const keys = new Set(changedKeys.slice(Number(offset), endOffset));
    return this.sendResponse({
      records: Array.from(keys).flatMap((key) => recordsByKey.get(key) ?? []),
      cursor: `${id}:${endOffset}`,
      hasMore: endOffset < changedKeys.length,
    });
  }

  async pushRecords(records: OutgoingRecord[]): Promise<PushResult[]> {
    if (this.mode === "full") throw new CloudStoreError("quota");
    return this.sendResponse(records.map((record) => this.saveRecord(record)));
  }

  async purgeRecords(markers: OutgoingRecord[]): Promise<PushResult[]> {
    return this.sendResponse(markers.map((marker) => this.saveRecord(marker)));
  }

  private saveRecord({ key, payload, baseVersion }: OutgoingRecord): PushResult {
    const { changedKeys, recordsByKey } = this.openZone();
    const cloudRecord = recordsByKey.get(key);
    if (cloudRecord && cloudRecord.version !== baseVersion) {
      return { outcome: "conflict", cloudRecord };
    }
    changedKeys.push(key);
    const version = String(changedKeys.length);
    recordsByKey.set(key, { key, payload, version });
    return { outcome: "saved", version };
  }

  private openZone(): Zone {
    if (this.mode === "unavailable") throw new CloudStoreError("noAccount");
    if (this.isZoneDeleted) throw new CloudStoreError("cloudDeleted");
    return this.zone;
  }

  private async sendResponse<Response>(response: Response): Promise<Response> {
    if (this.mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return response;
  }
}

interface Zone {
  id: string;
  /** The key of each write, in order. A cursor is an offset into it. */
  changedKeys: string[];
  recordsByKey: Map<string, CloudRecord>;
}

function createZone(): Zone {
  // A random id expires the cursor that a device saved before the app was reloaded.
  return { id: Math.random().toString(36).slice(2), changedKeys: [], recordsByKey: new Map() };
}
