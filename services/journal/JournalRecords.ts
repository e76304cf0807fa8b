import type {
  AIInterpretation,
  Quote,
  RecordType,
  Reflection,
  StoredRecord,
  TagGroup,
} from "@/types/records";
import { ChildRecordIndex } from "./ChildRecordIndex";
import { createPlaceholderQuote } from "./placeholderQuote";
import { compareNewestFirst, compareReflections } from "./recordOrder";
import { getTagKey, indexTagGroups, type TagGroupIndex } from "./tagGroups";

type Tables = { [Type in RecordType]: Map<string, StoredRecord<Type>> };

/**
 * The stored records in memory. The tables change in place, because copying them would cost more
 * than the write itself. Records are immutable, and every `get…` method except `getTagNames`
 * returns the same object until that object changes, so that it can serve as a React selector.
 */
export class JournalRecords {
  private readonly tables: Tables = {
    quote: new Map(),
    tag: new Map(),
    reflection: new Map(),
    interpretation: new Map(),
  };
  private readonly liveQuotes = new Map<string, Quote>();
  private readonly placeholderQuotes = new Map<string, Quote>();
  private readonly reflections = new ChildRecordIndex<Reflection>(compareReflections);
  private readonly interpretations = new ChildRecordIndex<AIInterpretation>(compareNewestFirst);
  private tagGroupIndex?: TagGroupIndex;

  /** Returns the record in any state: live, tombstone or deletion marker. */
  getStored<Type extends RecordType>(type: Type, id: string): StoredRecord<Type> | undefined {
    return this.tables[type].get(id);
  }

  listStored<Type extends RecordType>(type: Type): StoredRecord<Type>[] {
    return Array.from(this.tables[type].values());
  }

  getLiveQuote(id: string): Quote | undefined {
    return this.liveQuotes.get(id);
  }

  listLiveQuotes(): Quote[] {
    return Array.from(this.liveQuotes.values());
  }

  countLiveQuotes(): number {
    return this.liveQuotes.size;
  }

  /** Returns the live quote, or a placeholder when only its reflections are live. */
  getVisibleQuote(id: string): Quote | undefined {
    return this.liveQuotes.get(id) ?? this.getPlaceholderQuote(id);
  }

  listVisibleQuotes(): Quote[] {
    const placeholders = this.reflections
      .listQuoteIds()
      .filter((id) => !this.liveQuotes.has(id))
      .flatMap((id) => this.getPlaceholderQuote(id) ?? []);
    return this.listLiveQuotes().concat(placeholders);
  }

  /** Returns the live reflections of a quote in timeline order. */
  getReflections(quoteId: string): readonly Reflection[] {
    return this.reflections.getRecords(quoteId);
  }

  /** Returns the live interpretations of a quote, newest first. */
  getInterpretations(quoteId: string): readonly AIInterpretation[] {
    return this.interpretations.getRecords(quoteId);
  }

  getTagGroups(): readonly TagGroup[] {
    return this.getTagGroupIndex().groups;
  }

  getTagGroup(name: string): TagGroup | undefined {
    return this.getTagGroupIndex().groupsByKey.get(getTagKey(name));
  }

  /** Returns a new array of the distinct names of the live tags among `tagIds`. */
  getTagNames(tagIds: readonly string[]): string[] {
    const { groupsByTagId } = this.getTagGroupIndex();
    const names: string[] = [];
    for (const tagId of tagIds) {
      const name = groupsByTagId.get(tagId)?.name;
      if (name !== undefined && !names.includes(name)) names.push(name);
    }
    return names;
  }

  /** Replaces a record in memory. Only the journal calls this, after the record is in storage. */
  setStored(record: StoredRecord): void {
    const { id, deletedAt } = record.data;
    switch (record.type) {
      case "quote":
        if (deletedAt) this.liveQuotes.delete(id);
        else this.liveQuotes.set(id, record.data);
        this.tables.quote.set(id, record);
        break;
      case "tag":
        if (this.tables.tag.get(id)?.data !== record.data) this.tagGroupIndex = undefined;
        this.tables.tag.set(id, record);
        break;
      case "reflection":
        this.reflections.replaceRecord(this.tables.reflection.get(id)?.data, record.data);
        this.tables.reflection.set(id, record);
        break;
      case "interpretation":
        this.interpretations.replaceRecord(this.tables.interpretation.get(id)?.data, record.data);
        this.tables.interpretation.set(id, record);
        break;
    }
  }

  private getPlaceholderQuote(id: string): Quote | undefined {
    const [reflection] = this.getReflections(id);
    if (!reflection) return undefined;
    if (!this.placeholderQuotes.has(id)) {
      const { createdAt } = this.tables.quote.get(id)?.data ?? reflection;
      this.placeholderQuotes.set(id, createPlaceholderQuote(id, createdAt));
    }
    return this.placeholderQuotes.get(id);
  }

  private getTagGroupIndex(): TagGroupIndex {
    this.tagGroupIndex ??= indexTagGroups(
      this.listStored("tag")
        .map(({ data }) => data)
        .filter((tag) => !tag.deletedAt),
    );
    return this.tagGroupIndex;
  }
}
