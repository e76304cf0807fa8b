import { CloudStoreError } from "@/services/sync/CloudStoreError";
import type { CloudStore, OutgoingRecord } from "@/types/cloudStore";
import type { Fault } from "./scenario";

export class FaultyCloudStore implements CloudStore {
  fault?: Fault;
  /** Runs once, while the next push is in flight. */
  onPush?: () => Promise<void>;
  private pullCount = 0;

  constructor(
    private readonly store: CloudStore,
    /** Receives the pushes that reach the cloud only after their timeout. */
    private readonly delayedPushes: (() => Promise<unknown>)[],
  ) {}

  get keepsOlderVersions() {
    return this.store.keepsOlderVersions;
  }

  getStatus() {
    return this.store.getStatus();
  }

  async pullRecords(cursor?: string) {
    const isTimeout = this.fault === "pullTimeout" && ++this.pullCount % 2 === 0;
    if (isTimeout) throw new CloudStoreError("temporary");
    return this.store.pullRecords(cursor);
  }

  pushRecords(records: OutgoingRecord[]) {
    return this.sendRecords("pushRecords", records);
  }

  purgeRecords(markers: OutgoingRecord[]) {
    return this.sendRecords("purgeRecords", markers);
  }

  private async sendRecords(method: "pushRecords" | "purgeRecords", records: OutgoingRecord[]) {
    const { onPush } = this;
    this.onPush = undefined;
    await onPush?.();

    switch (this.fault) {
      case "appliedPushTimeout":
        await this.store[method](records);
        throw new CloudStoreError("temporary");
      case "delayedPush":
        this.delayedPushes.push(() => this.store[method](records));
        throw new CloudStoreError("temporary");
      case "quota":
        await this.store[method](records.slice(0, records.length / 2));
        throw new CloudStoreError("quota");
      default:
        return this.store[method](records);
    }
  }
}
