const SEPARATOR = "==========";
const METADATA_LINE_PATTERN = /^\s*[-–—].*\|.*\d/;
const DETECTION_LENGTH = 20_000;

/** The parts of the text between two separators. */
export interface KindleRecord {
  titleLine: string;
  metadataLine: string;
  body: string;
}

/** Returns the lines of each record, from its first non-blank line. */
export function splitRecords(text: string): string[][] {
  const records: string[][] = [[]];
  text.split("\n").forEach((line) => {
    const lines = records[records.length - 1];
    const content = line.trim();
    if (content === SEPARATOR) records.push([]);
    else if (content !== "" || lines.length > 0) lines.push(line.trimEnd());
  });
  return records.filter((lines) => lines.length > 0);
}

/** Returns undefined if `lines` has no metadata line. */
export function readRecord(lines: string[]): KindleRecord | undefined {
  // The metadata comes first in the record of a document without a title.
  const index = [1, 0].find((lineIndex) => METADATA_LINE_PATTERN.test(lines[lineIndex] ?? ""));
  if (index === undefined) return undefined;
  return {
    titleLine: index === 1 ? lines[0].trim() : "",
    metadataLine: lines[index],
    body: lines.slice(index + 1).join("\n"),
  };
}

export function isKindleText(text: string): boolean {
  return splitRecords(text.slice(0, DETECTION_LENGTH)).some(readRecord) && text.includes(SEPARATOR);
}
