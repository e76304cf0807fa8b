import type { JournalWriter } from "@/services/journal/journal";
import type { JournalRecords } from "@/services/journal/JournalRecords";
import { wrapRecords } from "@/services/journal/recordVersions";
import { EPOCH_TIMESTAMP } from "@/services/journal/timestamps";
import { memoizeByText } from "@/services/memoizeByText";
import { getContentKey } from "@/services/text/contentKey";
import { visitInBatches } from "@/services/visitInBatches";
import type { Quote, Reflection } from "@/types/records";
import { formatRecordLabel, SKIP_REASONS } from "../entryReports";
import type { ExternalFile, ExternalQuote } from "../external/externalFile";
import { createInitialSummary, type ImportPlan } from "../importResults";
import { createNoteReflections } from "../noteReflections";
import { type ProgressListener, scaleProgress } from "../progress";
import { createQuoteStages } from "../stages";
import { deriveContentId, listEditIds } from "./contentId";
import { findStartTime, getCreatedAt } from "./entryDates";
import { addContentId, mergeEntry } from "./mergeEntry";
import { QuoteMatcher } from "./QuoteMatcher";
import { TagResolver } from "./TagResolver";

export async function planExternalImport(
  { records, now }: JournalWriter,
  file: ExternalFile,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const summary = createInitialSummary("quote", file);
  const entries = new Map<string, ExternalQuote>();
  const matcher = new QuoteMatcher(file.format, entries);
  const nowTimestamp = now.toISOString();
  const tagResolver = new TagResolver(records, nowTimestamp);
  const getNameKey = memoizeByText(getContentKey);
  const newQuotes: Quote[] = [];
  const changedQuotes = new Map<string, Quote>();
  const newReflections: Reflection[] = [];

  function reportSkipped({ text }: ExternalQuote, reason: string): void {
    summary.skipped.push({ label: formatRecordLabel("quote", text), reason });
  }

  function indexEntry(entry: ExternalQuote): void {
    const contentId = deriveContentId(entry.originalContent ?? entry, getNameKey);
    const previous = entries.get(contentId);
    if (previous) reportSkipped(entry, SKIP_REASONS.repeated);
    entries.set(contentId, previous ? combineEntries(previous, entry) : entry);
  }

  function planNewQuote(quote: Quote, entry: ExternalQuote): void {
    newQuotes.push(quote);
    newReflections.push(...listNewReflections(records, quote, entry));
    summary.addedCount++;
  }

  function planStoredQuote(stored: Quote, contentId: string, entry: ExternalQuote): void {
    const tagIds = tagResolver.resolveIds(entry.tagNames);
    const merged = stored.deletedAt ? stored : mergeEntry(stored, { ...entry, contentId, tagIds });
    const quote = addContentId(merged, contentId);
    if (quote !== stored) changedQuotes.set(quote.id, quote);

    const reflections = stored.deletedAt ? [] : listNewReflections(records, quote, entry);
    newReflections.push(...reflections);
    if (merged !== stored || reflections.length > 0) summary.updatedCount++;
    else reportSkipped(entry, SKIP_REASONS[stored.deletedAt ? "deletedInJournal" : "present"]);
  }

  await visitInBatches(file.quotes, indexEntry, scaleProgress(onProgress, 0, 0.6));
  await visitInBatches(records.listStored("quote"), ({ data }) => matcher.addStoredQuote(data));
  const startTime = findStartTime(records, entries, now);
  const contentIds = [...entries.keys()];
  await visitInBatches(
    [...entries.values()],
    (entry, index) => {
      const contentId = contentIds[index];
      const match = matcher.matchEntry(contentId, entry);
      if (match) return planStoredQuote(changedQuotes.get(match.id) ?? match, contentId, entry);
      const createdAt = getCreatedAt(entry, index, startTime, nowTimestamp);
      const tagIds = tagResolver.resolveIds(entry.tagNames);
      planNewQuote(createQuote(contentId, entry, tagIds, createdAt), entry);
    },
    scaleProgress(onProgress, 0.6, 1),
  );

  const quotes = newQuotes.concat([...changedQuotes.values()]);
  const tags = tagResolver.listNewTags(quotes);
  return {
    stages: [
      wrapRecords("tag", tags),
      ...createQuoteStages(wrapRecords("quote", quotes), wrapRecords("reflection", newReflections)),
    ],
    summary: {
      ...summary,
      addedReflectionCount: newReflections.length,
      addedTagCount: tags.length,
    },
  };
}

function combineEntries(first: ExternalQuote, second: ExternalQuote): ExternalQuote {
  return {
    ...first,
    isFavorite: first.isFavorite || second.isFavorite,
    tagNames: [...new Set([...first.tagNames, ...second.tagNames])],
    reflectionBodies: [...new Set([...first.reflectionBodies, ...second.reflectionBodies])],
  };
}

function createQuote(id: string, entry: ExternalQuote, tagIds: string[], createdAt: string): Quote {
  return {
    id,
    text: entry.text,
    author: entry.author,
    source: entry.source,
    sourceLocation: entry.sourceLocation,
    isFavorite: entry.isFavorite,
    tagIds,
    captureMethod: "pasted",
    createdAt,
    updatedAt: EPOCH_TIMESTAMP,
    revisitCount: 0,
    editIds: listEditIds(entry, id),
  };
}

/** Leaves out a note that was imported before, even if since deleted, or that the user typed. */
function listNewReflections(
  records: JournalRecords,
  quote: Quote,
  { reflectionBodies }: ExternalQuote,
): Reflection[] {
  if (reflectionBodies.length === 0) return [];
  const storedBodies = records.getReflections(quote.id).map(({ body }) => body);
  return createNoteReflections(quote, reflectionBodies).filter(
    ({ id, body }) => !records.getStored("reflection", id) && !storedBodies.includes(body),
  );
}
