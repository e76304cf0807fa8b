import { getLastEditId } from "@/services/journal/conflictReflection";
import { isDeletionMarker } from "@/services/journal/deletionMarker";
import { getContentKey } from "@/services/text/contentKey";
import type { Quote } from "@/types/records";
import { convertMarkdownToText } from "../external/convertMarkdownToText";
import type { ExternalFormat, ExternalQuote } from "../external/externalFile";
import { isSamePassage, type Passage, type Range } from "../external/passage";
import { deriveContentId } from "./contentId";

// A shorter text can be a different quote when its author or source differs.
const MIN_DISTINCTIVE_LENGTH = 40;
const RESIZABLE_FORMATS: ExternalFormat[] = ["kindle", "readwise", "koreader"];
const RANGE_PATTERN = /^(\D*)(\d+)(?:-(\d+))?$/;

/** `text` is a content key. */
interface KeyedPassage extends Passage {
  /** `unit` is the whole location where it has no number, as in "p. vii". */
  range?: Range & { unit: string };
}

interface Candidate extends KeyedPassage {
  quote: Quote;
  isMatched: boolean;
}

/** Finds the stored quote, live or deleted, that an entry of a file stands for. */
export class QuoteMatcher {
  private readonly quotesByContentId = new Map<string, Quote>();
  /** Imported quotes whose text was edited or erased, so that only an id can find them. */
  private readonly changedImportsById = new Map<string, Quote>();
  private readonly candidatesByText = new Map<string, Candidate[]>();
  private readonly highlightsBySource = new Map<string, Candidate[]>();

  constructor(
    private readonly format: ExternalFormat,
    private readonly entriesByContentId: ReadonlyMap<string, ExternalQuote>,
  ) {}

  addStoredQuote(quote: Quote): void {
    // Edit ids outlast every edit and deletion, so they record which entries a quote came from.
    const contentIds = [quote.id, ...quote.editIds].filter((id) => this.entriesByContentId.has(id));
    for (const id of contentIds) {
      if (id === quote.id || !this.quotesByContentId.has(id)) this.quotesByContentId.set(id, quote);
    }
    if (contentIds.length > 0) return;

    const isImported = quote.editIds.includes(quote.id);
    const hasOtherText = isDeletionMarker(quote) || getLastEditId(quote) !== quote.id;
    if (isImported && hasOtherText) this.changedImportsById.set(quote.id, quote);
    if (isDeletionMarker(quote)) return;

    const text = this.format === "readwise" ? convertMarkdownToText(quote.text) : quote.text;
    const candidate = {
      ...createPassage(text, quote.sourceLocation),
      quote,
      isMatched: false,
    };
    appendCandidate(this.candidatesByText, candidate.text, candidate);
    if (isImported && quote.source && RESIZABLE_FORMATS.includes(this.format)) {
      appendCandidate(this.highlightsBySource, getContentKey(quote.source), candidate);
    }
  }

  /** A quote that no content id identifies is matched to one entry at most. */
  matchEntry(contentId: string, entry: ExternalQuote): Quote | undefined {
    return (
      this.quotesByContentId.get(contentId) ??
      this.matchByText(entry) ??
      this.matchWithoutAuthor(entry)
    );
  }

  private matchByText(entry: ExternalQuote): Quote | undefined {
    if (this.candidatesByText.size === 0) return undefined;
    const passage = createPassage(entry.text, entry.sourceLocation);
    const candidate =
      this.candidatesByText
        .get(passage.text)
        ?.find((other) => !other.isMatched && isSameQuote(entry, other.quote)) ??
      this.highlightsBySource
        .get(getContentKey(entry.source))
        ?.find((other) => !other.isMatched && isResized(passage, other));
    if (candidate) candidate.isMatched = true;
    return candidate?.quote;
  }

  /** Finds a quote that was imported before its author column was recognized, and has changed. */
  private matchWithoutAuthor(entry: ExternalQuote): Quote | undefined {
    if (this.changedImportsById.size === 0 || !entry.author) return undefined;
    const { text, source } = entry.originalContent ?? entry;
    const id = deriveContentId({ text, source });
    const quote = this.changedImportsById.get(id);
    this.changedImportsById.delete(id);
    return quote;
  }
}

function appendCandidate(index: Map<string, Candidate[]>, key: string, candidate: Candidate): void {
  const candidates = index.get(key);
  if (candidates) candidates.push(candidate);
  else index.set(key, [candidate]);
}

function createPassage(text: string, sourceLocation: string | undefined): KeyedPassage {
  const textKey = getContentKey(text.normalize("NFC"));
  if (!sourceLocation) return { text: textKey };
  const [, unit = sourceLocation, start = 0, end = start] =
    RANGE_PATTERN.exec(sourceLocation) ?? [];
  return { text: textKey, range: { unit, start: Number(start), end: Number(end) } };
}

/** `entry` and `quote` have the same text. */
function isSameQuote(entry: ExternalQuote, quote: Quote): boolean {
  return (
    entry.text.length >= MIN_DISTINCTIVE_LENGTH ||
    (isEitherContained(getContentKey(entry.author), getContentKey(quote.author)) &&
      isEitherContained(getContentKey(entry.source), getContentKey(quote.source)))
  );
}

function isResized(passage: KeyedPassage, stored: KeyedPassage): boolean {
  const { range } = passage;
  if (!range || range.unit !== stored.range?.unit) return false;
  const isOverlapping = range.start <= stored.range.end && stored.range.start <= range.end;
  return isOverlapping && isSamePassage(stored, passage);
}

function isEitherContained(left: string, right: string): boolean {
  return left.includes(right) || right.includes(left);
}
