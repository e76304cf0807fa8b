import type { JournalRecords } from "@/services/journal/JournalRecords";
import type { RecordType, StoredRecord } from "@/types/records";
import { parseRecordKey } from "./cloudPayload";

const RECORD_TYPES: RecordType[] = ["quote", "tag", "reflection", "interpretation"];

export function filterStoredRecords(
  records: JournalRecords,
  predicate: (record: StoredRecord) => boolean,
): StoredRecord[] {
  return RECORD_TYPES.flatMap((type) => records.listStored(type).filter(predicate));
}

export function listStoredRecords(records: JournalRecords): StoredRecord[] {
  return RECORD_TYPES.flatMap((type) => records.listStored(type));
}

export function findStoredRecord(records: JournalRecords, key: string): StoredRecord | undefined {
  const { type, id } = parseRecordKey(key);
  const knownType = RECORD_TYPES.find((recordType) => recordType === type);
  return knownType && records.getStored(knownType, id);
}
