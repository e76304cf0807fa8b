import type { Journal } from "@/services/journal/journal";
import type { StoredRecord } from "@/types/records";
import type { CheckpointStore } from "./checkpoint";
import type { CloudConnection } from "./cloudConnection";

/** What the steps of one sync run share. */
export interface SyncContext {
  journal: Journal;
  listPendingRecords(): StoredRecord[];
  connection: CloudConnection;
  checkpointStore: CheckpointStore;
  appVersion: string;
}
