import { findFirstIndex } from "@/services/binarySearch";

interface ChildRecord {
  quoteId: string;
  deletedAt?: string;
}

const NO_RECORDS: readonly never[] = [];

/** Groups the live reflections or interpretations by `quoteId`. */
export class ChildRecordIndex<Data extends ChildRecord> {
  private readonly recordsByQuoteId = new Map<string, readonly Data[]>();

  constructor(private readonly compareRecords: (left: Data, right: Data) => number) {}

  /** Returns a sorted array whose identity changes only when its content does. */
  getRecords(quoteId: string): readonly Data[] {
    return this.recordsByQuoteId.get(quoteId) ?? NO_RECORDS;
  }

  listQuoteIds(): string[] {
    return [...this.recordsByQuoteId.keys()];
  }

  replaceRecord(previous: Data | undefined, current: Data): void {
    if (previous === current) return;
    if (previous) this.removeRecord(previous);
    if (!current.deletedAt) this.addRecord(current);
  }

  private addRecord(record: Data): void {
    const records = this.getRecords(record.quoteId).slice();
    const index = findFirstIndex(
      records.length,
      (otherIndex) => this.compareRecords(record, records[otherIndex]) < 0,
    );
    records.splice(index, 0, record);
    this.recordsByQuoteId.set(record.quoteId, records);
  }

  private removeRecord(record: Data): void {
    const records = this.getRecords(record.quoteId).filter((other) => other !== record);
    if (records.length > 0) this.recordsByQuoteId.set(record.quoteId, records);
    else this.recordsByQuoteId.delete(record.quoteId);
  }
}
