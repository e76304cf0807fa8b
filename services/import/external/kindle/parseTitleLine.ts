import { isUnknownAuthor } from "@/services/import/external/locales";

const CONJUNCTION_PATTERN = /(?:^|\s)(?:and|und|&)\s/i;
const NAME_SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|inc|llc|ltd)\.?$/i;

export interface Attribution {
  source: string;
  author: string;
}

/** Returns the index of the "(" that balances the final ")" of `line`, or -1. */
function findAuthorStart(line: string): number {
  if (!line.endsWith(")")) return -1;
  let depth = 0;
  for (let index = line.length - 1; index >= 0; index--) {
    if (line[index] === ")") depth++;
    if (line[index] === "(") depth--;
    if (depth === 0) return index;
  }
  return -1;
}

/** Whether `name` has at least two words that are not initials. */
function isFullName(name: string): boolean {
  return name.split(" ").filter((word) => word.length > 1 && !word.endsWith(".")).length > 1;
}

/** Turns "Last, First" into "First Last", and leaves a list of people as it is. */
function reorderName(name: string): string {
  const parts = name.split(",").map((part) => part.trim());
  if (parts.length !== 2 || CONJUNCTION_PATTERN.test(name) || parts.every(isFullName)) return name;
  const [lastName, firstName] = parts;
  return NAME_SUFFIX_PATTERN.test(firstName) ? name : `${firstName} ${lastName}`.trim();
}

/** Reads "Title (Author)", where semicolons separate authors. */
export function parseTitleLine(line: string): Attribution {
  const authorStart = findAuthorStart(line);
  if (authorStart <= 0) return { source: line, author: "" };
  const names = line
    .slice(authorStart + 1, -1)
    .split(";")
    .map((name) => name.trim())
    .filter((name) => name !== "" && !isUnknownAuthor(name));
  return { source: line.slice(0, authorStart).trim(), author: names.map(reorderName).join(", ") };
}
