import { subYears } from "date-fns/subYears";
import { v4 } from "uuid";
import { wrapRecords } from "@/services/journal/recordVersions";
import { formatEntryDate } from "@/services/journal/timestamps";
import type { CaptureMethod, JournalRecord, Quote, Reflection, Tag } from "@/types/records";
import { pickZipf, sampleDate, sampleGeometric, type GetRandom } from "./distributions";
import { generateQuoteTexts, selectQuoteTexts, type QuoteText } from "./quoteTexts";
import { createSeededRandom } from "./seededRandom";
import { TextGenerator } from "./TextGenerator";

const LIBRARY_AGE_IN_YEARS = 5;
const MAX_TAG_COUNT = 600;
const QUOTES_PER_TAG = 10;
const MEAN_TAGS_PER_QUOTE = 1.8;
const FAVORITE_SHARE = 0.12;
const PAGE_SHARE = 0.4;
const MEAN_PAGE_NUMBER = 150;
const MEAN_REVISIT_COUNT = 1.5;
const MEAN_REFLECTIONS_PER_QUOTE = 1 / 3;
const MEAN_REFLECTION_LENGTH = 160;
const CAPTURE_METHODS: CaptureMethod[] = ["pasted", "typed", "photo", "camera"];

interface GenerateOptions {
  quoteCount: number;
  seed: number;
  now: Date;
  /** Rows to use instead of generated text, authors and sources. */
  texts?: QuoteText[];
}

interface GeneratorContext {
  getRandom: GetRandom;
  textGenerator: TextGenerator;
  startDate: Date;
  now: Date;
}

/** Returns a library with realistic distributions. Equal options give equal records. */
export function generateRecords({
  quoteCount,
  seed,
  now,
  texts,
}: GenerateOptions): JournalRecord[] {
  const getRandom = createSeededRandom(seed);
  const textGenerator = new TextGenerator(getRandom);
  const context = { getRandom, textGenerator, startDate: subYears(now, LIBRARY_AGE_IN_YEARS), now };

  const tags = generateTags(
    Math.min(Math.ceil(quoteCount / QUOTES_PER_TAG), MAX_TAG_COUNT),
    context,
  );
  const quoteTexts = texts
    ? selectQuoteTexts(quoteCount, texts)
    : generateQuoteTexts(quoteCount, textGenerator, getRandom);
  const quotes = quoteTexts.map((quoteText) => generateQuote(quoteText, tags, context));
  const reflections = quotes.flatMap((quote) => generateReflections(quote, context));
  return [
    ...wrapRecords("tag", tags),
    ...wrapRecords("quote", quotes),
    ...wrapRecords("reflection", reflections),
  ];
}

function generateTags(
  tagCount: number,
  { getRandom, textGenerator, startDate }: GeneratorContext,
): Tag[] {
  const createdAt = startDate.toISOString();
  return textGenerator
    .generateTagNames(tagCount)
    .map((name) => ({ id: generateId(getRandom), name, createdAt, updatedAt: createdAt }));
}

function generateQuote(
  { text, author, source }: QuoteText,
  tags: Tag[],
  { getRandom, startDate, now }: GeneratorContext,
): Quote {
  const creationDate = sampleDate(startDate, now, getRandom);
  const createdAt = creationDate.toISOString();
  const revisitCount = sampleGeometric(MEAN_REVISIT_COUNT, getRandom);
  const tagCount = sampleGeometric(MEAN_TAGS_PER_QUOTE, getRandom);
  const tagIds = Array.from({ length: tagCount }, () => pickZipf(tags, getRandom).id);
  const hasPage = source !== undefined && getRandom() < PAGE_SHARE;
  return {
    id: generateId(getRandom),
    text,
    author,
    source,
    sourceLocation: hasPage ? String(1 + sampleGeometric(MEAN_PAGE_NUMBER, getRandom)) : undefined,
    isFavorite: getRandom() < FAVORITE_SHARE,
    tagIds: [...new Set(tagIds)],
    captureMethod: pickZipf(CAPTURE_METHODS, getRandom),
    createdAt,
    updatedAt: createdAt,
    lastRevisitedAt:
      revisitCount > 0 ? sampleDate(creationDate, now, getRandom).toISOString() : undefined,
    revisitCount,
    editIds: [generateId(getRandom)],
  };
}

function generateReflections(
  quote: Quote,
  { getRandom, textGenerator, now }: GeneratorContext,
): Reflection[] {
  return Array.from({ length: sampleGeometric(MEAN_REFLECTIONS_PER_QUOTE, getRandom) }, () => {
    const creationDate = sampleDate(new Date(quote.createdAt), now, getRandom);
    const createdAt = creationDate.toISOString();
    return {
      id: generateId(getRandom),
      quoteId: quote.id,
      body: textGenerator.generatePassage(MEAN_REFLECTION_LENGTH),
      entryDate: formatEntryDate(creationDate),
      origin: "user",
      createdAt,
      updatedAt: createdAt,
      editIds: [generateId(getRandom)],
    };
  });
}

function generateId(getRandom: GetRandom): string {
  return v4({ random: new Uint8Array(16).map(() => getRandom() * 256) });
}
