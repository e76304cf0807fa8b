import {
  MAX_AUTHOR_LENGTH,
  MAX_SOURCE_LENGTH,
  MAX_SOURCE_LOCATION_LENGTH,
} from "@/constants/limits";
import { stripEnclosingQuotationMarks } from "@/services/capture/quotedSpans";
import { isWithinLength } from "@/services/text/codePoints";
import { collapseWhitespace } from "@/services/text/normalizeText";

export interface Attribution {
  author?: string;
  source?: string;
  sourceLocation?: string;
}

const MAX_NAME_WORD_COUNT = 7;
const LEADING_DASH_PATTERN = /^\s*[-‒–—―~]+\s*/;
const TRAILING_DASH_PATTERN = / ?[-‒–—―~]{1,3}$/;
const LOCATION_PATTERN =
  /[, (]{1,3}((?:pp?\.|pp?\b|pg\.?|pages?|loc\.|locations?) ?\d+(?:[-–]\d+)?|pp?\. [ivxlc]+(?:[-–]\w+)?)\)?\.?$/i;
// A comma before one of these suffixes belongs to the name.
const AUTHOR_SEPARATOR_PATTERN =
  /, (?!(?:Jr|Sr|II|III|IV|Ph\.?D|M\.?D)\.?(?:,| \(|$))| [|·•—–/-] |: | (?=[“"][^“”"]+[”"]$)/i;
const PARENTHESIZED_SOURCE_PATTERN = /^([^,(]+(?:, [JS]r\.?)?) \(([^()]+)\)$/;
const TITLE_BY_AUTHOR_PATTERN = /^(?:from )?([^,]+|["“].+["”]),? by (.+)$/;
// A period after an initial or an abbreviation such as "Jr." is kept.
const FINAL_PERIOD_PATTERN = /([\p{L}\d]{3}|[)”"])\.$/u;
const NAME_WORD_PATTERN = /^(?:(?:al|el|d|l)[-'’])?[\p{Lu}\p{Lo}][\p{L}\p{M}.'’·-]*,?$/u;
const NAME_PARTICLE_PATTERN =
  /^(?:v[ao]n|de[lnr]?|della|d[aiu]|dos|l[ae]|ten|zu|y|bin|ibn|of|the|and|&)$/;

export function isDashPrefixed(line: string): boolean {
  return LEADING_DASH_PATTERN.test(line);
}

/** Returns whether `text` is a few capitalised words, with particles such as "von" among them. */
export function isPersonName(text: string): boolean {
  const words = text.split(" ");
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    NAME_WORD_PATTERN.test(words[words.length - 1]) &&
    words.every((word) => NAME_WORD_PATTERN.test(word) || NAME_PARTICLE_PATTERN.test(word))
  );
}

export function isAttributionWithinLimits(attribution: Attribution): boolean {
  return (
    isWithinLength(attribution.author ?? "", MAX_AUTHOR_LENGTH) &&
    isWithinLength(attribution.source ?? "", MAX_SOURCE_LENGTH) &&
    isWithinLength(attribution.sourceLocation ?? "", MAX_SOURCE_LOCATION_LENGTH)
  );
}

/** Removes the quotation marks or the Markdown emphasis around `title`. */
function stripTitleMarks(title: string): string {
  return stripEnclosingQuotationMarks(title).replace(/^([*_])([^*_]+)\1$/, "$2");
}

function splitAuthorAndSource(credit: string): { author: string; source?: string } {
  const parenthesized = PARENTHESIZED_SOURCE_PATTERN.exec(credit);
  if (parenthesized) return { author: parenthesized[1], source: parenthesized[2] };

  const titleFirst = TITLE_BY_AUTHOR_PATTERN.exec(credit);
  if (titleFirst && !/^\p{Ll}/u.test(titleFirst[1]) && isPersonName(titleFirst[2])) {
    return { author: titleFirst[2], source: titleFirst[1] };
  }

  const separator = AUTHOR_SEPARATOR_PATTERN.exec(credit);
  if (!separator) return { author: credit };
  return {
    author: credit.slice(0, separator.index),
    source: credit.slice(separator.index + separator[0].length),
  };
}

/**
 * Parses "— Author, Title, p. 12", where all but the author is optional. Returns undefined if the
 * author has no letter or a field is over its limit. The caller decides from context whether
 * `line` is an attribution at all.
 */
export function parseAttribution(line: string): (Attribution & { author: string }) | undefined {
  const text = collapseWhitespace(line.replace(LEADING_DASH_PATTERN, "")).trim();
  const location = LOCATION_PATTERN.exec(text);
  const credit = text
    .slice(0, location?.index)
    .replace(/,$/, "")
    .replace(TRAILING_DASH_PATTERN, "");
  const { author, source } = splitAuthorAndSource(credit.replace(FINAL_PERIOD_PATTERN, "$1"));
  const attribution = {
    author,
    source: source && stripTitleMarks(source),
    sourceLocation: location?.[1],
  };
  return /\p{L}/u.test(author) && isAttributionWithinLimits(attribution) ? attribution : undefined;
}
