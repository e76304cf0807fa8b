import type { JournalRecord, RecordDataByType, RecordType } from "@/types/records";

export function selectData<Type extends RecordType>(records: JournalRecord[], type: Type) {
  return records
    .filter((record) => record.type === type)
    .map(({ data }) => data as RecordDataByType[Type]);
}
