import { type Attribution, isPersonName } from "@/services/capture/parseAttribution";

// Each pattern matches the citation that a reading app appends to copied text.
const APPLE_BOOKS_PATTERN =
  /\nExcerpt From:?\n+(.+)(?:\n+(?!https?:|This material may)(.+))?(?:\n+https?:\S+)?(?:\n+This material may be protected.*)?$/i;
const APPLE_BOOKS_INLINE_PATTERN =
  /\nExcerpt From: (.+?)\.? [“"](.+?)\.?[”"]\.? (?:Apple Books|iBooks)\.?(?:\s+https?:\S+|\s+This material may be protected.*)*$/i;
const KINDLE_PATTERN = /\n(.+)\. Kindle Edition\.?$/;
const KINDLE_SHARE_PATTERN =
  /\s\(from [“"](.+)[”"] by (.+)\)(?:\s+(?:Start reading .*: )?https?:\S+)?$/;
// `formatQuote` writes this form for a source without an author.
const SOURCE_ONLY_PATTERN = / \(from “(.+)”(?:, (.+))?\)$/;
// The author ends at the first period that no further initial follows.
const KINDLE_AUTHOR_PATTERN = /^(.+?)\. (?!\p{Lu}\.)(.+)$/u;
const KINDLE_LOCATION_PATTERN = / \((?:Kindle )?((?:pp?\.|Locations?) [^()]+)\)/;
const KINDLE_PUBLISHER_PATTERN = /(\S{4})\. [^.]+\.?$/;

/** Converts "Thoreau, Henry David; Doe, Jane" to "Henry David Thoreau, Jane Doe". */
function reorderKindleAuthors(authors: string): string {
  const names = authors.split("; ").map((name) => {
    const [surname, givenNames = "", ...suffixes] = name.split(", ");
    // The period of a final initial was consumed as the field separator.
    return [givenNames.replace(/(?:^|[ .])\p{Lu}$/u, "$&."), surname, ...suffixes].join(" ").trim();
  });
  return names.join(", ");
}

/** Parses "Surname, Given. Title (p. 12). Publisher". Returns undefined for other text. */
function parseKindleCitation(citation: string): Attribution | undefined {
  const fields = KINDLE_AUTHOR_PATTERN.exec(citation);
  if (!fields) return undefined;
  const [, authors, publication] = fields;
  if (!authors.includes(", ") && !isPersonName(authors)) return undefined;
  const location = KINDLE_LOCATION_PATTERN.exec(publication);
  return {
    author: reorderKindleAuthors(authors),
    source: location
      ? publication.slice(0, location.index)
      : publication.replace(KINDLE_PUBLISHER_PATTERN, "$1"),
    sourceLocation: location?.[1],
  };
}

/** Splits off a Kindle, Apple Books or Keepline citation. Returns undefined if there is none. */
export function splitReaderCitation(text: string): (Attribution & { text: string }) | undefined {
  const titleFirst = APPLE_BOOKS_PATTERN.exec(text) ?? KINDLE_SHARE_PATTERN.exec(text);
  if (titleFirst) {
    return { text: text.slice(0, titleFirst.index), source: titleFirst[1], author: titleFirst[2] };
  }
  const inline = APPLE_BOOKS_INLINE_PATTERN.exec(text);
  if (inline) return { text: text.slice(0, inline.index), author: inline[1], source: inline[2] };

  const sourceOnly = SOURCE_ONLY_PATTERN.exec(text);
  if (sourceOnly) {
    const [, source, sourceLocation] = sourceOnly;
    return { text: text.slice(0, sourceOnly.index), source, sourceLocation };
  }

  const kindle = KINDLE_PATTERN.exec(text);
  const attribution = kindle && parseKindleCitation(kindle[1]);
  return attribution ? { text: text.slice(0, kindle.index), ...attribution } : undefined;
}
