import type { JournalRecords } from "@/services/journal/JournalRecords";
import type { RecordType, StoredRecord } from "@/types/records";
import { parseRecordKey } from "./cloudPayload";

const RECORD_TYPES: RecordType[] = ["quote", "tag", "reflection", "interpretation"];

export function listStoredRecords(records: JournalRecords): StoredRecord[] {
  const [firstTable, ...otherTables] = RECORD_TYPES.map((type) => records.listStored(type));
  return firstTable.concat(...otherTables);
}

export function findStoredRecord(records: JournalRecords, key: string): StoredRecord | undefined {
  const { type, id } = parseRecordKey(key);
  const knownType = RECORD_TYPES.find((recordType) => recordType === type);
  return knownType && records.getStored(knownType, id);
}
