import { subDays } from "date-fns/subDays";
import { deriveId } from "@/services/journal/deriveId";
import { wrapRecords } from "@/services/journal/recordVersions";
import { formatEntryDate } from "@/services/journal/timestamps";
import type { JournalRecord, Quote, Reflection, Tag } from "@/types/records";

export interface SampleQuote {
  text: string;
  author?: string;
  source?: string;
  sourceLocation?: string;
  tagNames?: string[];
  isFavorite?: boolean;
  isDeleted?: boolean;
  revisitCount?: number;
  ageInDays: number;
  reflections?: { body: string; ageInDays: number; origin?: Reflection["origin"] }[];
}

/** Ids are derived from the text, so loading the same samples twice creates no duplicates. */
export function buildRecords(samples: SampleQuote[], now: Date): JournalRecord[] {
  const quotes = samples.map((sample) => buildQuote(sample, now));
  const reflections = samples.flatMap((sample) => buildReflections(sample, now));
  return [
    ...wrapRecords("tag", buildTags(samples, now)),
    ...wrapRecords("quote", quotes),
    ...wrapRecords("reflection", reflections),
  ];
}

function buildTags(samples: SampleQuote[], now: Date): Tag[] {
  const names = new Set(samples.flatMap(({ tagNames = [] }) => tagNames));
  const maxAgeInDays = Math.max(...samples.map(({ ageInDays }) => ageInDays));
  const createdAt = subDays(now, maxAgeInDays).toISOString();
  return Array.from(names, (name) => ({
    id: deriveId("sampleTag", name),
    name,
    createdAt,
    updatedAt: createdAt,
  }));
}

function buildQuote(sample: SampleQuote, now: Date): Quote {
  const { text, tagNames = [], isFavorite = false, revisitCount = 0, ageInDays } = sample;
  const createdAt = subDays(now, ageInDays).toISOString();
  const lastUsedAt = subDays(now, Math.ceil(ageInDays / 3)).toISOString();
  const deletedAt = sample.isDeleted ? lastUsedAt : undefined;
  return {
    id: deriveId("sampleQuote", text),
    text,
    author: sample.author,
    source: sample.source,
    sourceLocation: sample.sourceLocation,
    isFavorite,
    tagIds: tagNames.map((name) => deriveId("sampleTag", name)),
    captureMethod: "typed",
    createdAt,
    updatedAt: deletedAt ?? createdAt,
    lastRevisitedAt: revisitCount > 0 ? lastUsedAt : undefined,
    revisitCount,
    editIds: [deriveId("sampleEdit", text)],
    deletedAt,
  };
}

function buildReflections({ text, reflections = [] }: SampleQuote, now: Date): Reflection[] {
  return reflections.map(({ body, ageInDays, origin = "user" }) => {
    const date = subDays(now, ageInDays);
    return {
      id: deriveId("sampleReflection", text, body),
      quoteId: deriveId("sampleQuote", text),
      body,
      entryDate: formatEntryDate(date),
      origin,
      createdAt: date.toISOString(),
      updatedAt: date.toISOString(),
      editIds: [deriveId("sampleEdit", text, body)],
    };
  });
}
