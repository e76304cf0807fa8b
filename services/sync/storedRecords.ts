import { RECORD_TYPES } from "@/constants/recordTypes";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import type { StoredRecord } from "@/types/records";
import { parseRecordKey } from "./cloudPayload";

export function listStoredRecords(records: JournalRecords): StoredRecord[] {
  const [firstTable, ...otherTables] = RECORD_TYPES.map((type) => records.listStored(type));
  return firstTable.concat(...otherTables);
}

export function findStoredRecord(records: JournalRecords, key: string): StoredRecord | undefined {
  const { type, id } = parseRecordKey(key);
  const knownType = RECORD_TYPES.find((recordType) => recordType === type);
  return knownType && records.getStored(knownType, id);
}
