import { SCHEMA_VERSION } from "@/constants/limits";
import { countUtf8Bytes } from "@/services/text/countUtf8Bytes";
import { visitInBatches } from "@/services/visitInBatches";
import type { RecordType } from "@/types/records";
import { ARRAY_KEYS, EXPORT_FORMAT, MAX_IMPORT_BYTES } from "./exportFormat";
import type { ExportSnapshot } from "./exportSnapshot";

interface RecordLine {
  type: RecordType;
  text: string;
  /** In UTF-8, with the comma that follows the line. */
  byteCount: number;
}

/** Returns the content of one file, or of several self-contained files of at most `maxBytes`. */
export async function buildJsonExport(
  { entries, tags }: ExportSnapshot,
  exportedAt: Date,
  maxBytes = MAX_IMPORT_BYTES,
): Promise<string[]> {
  const maxLineBytes = maxBytes - formatFile([], exportedAt).length;
  let currentPart = new Set<RecordLine>();
  let currentByteCount = 0;
  const parts = [currentPart];

  /** Adds a record and the records that it refers to, all to one part. */
  function addLines(lines: RecordLine[]): void {
    currentByteCount += countBytes(lines.filter((line) => !currentPart.has(line)));
    if (currentByteCount > maxLineBytes) {
      currentPart = new Set();
      currentByteCount = countBytes(lines);
      parts.push(currentPart);
    }
    for (const line of lines) currentPart.add(line);
  }

  const tagLinesById = new Map(tags.map((tag) => [tag.id, createLine("tag", tag)]));
  for (const line of tagLinesById.values()) addLines([line]);

  await visitInBatches(entries, ({ quote, reflections, interpretations }) => {
    const tagLines = quote.tagIds.flatMap((id) => tagLinesById.get(id) ?? []);
    const quoteLines = [...tagLines, createLine("quote", quote)];
    addLines(quoteLines);
    for (const data of reflections) addLines([...quoteLines, createLine("reflection", data)]);
    for (const data of interpretations) {
      addLines([...quoteLines, createLine("interpretation", data)]);
    }
  });
  return parts.map((part) => formatFile([...part], exportedAt));
}

function createLine(type: RecordType, data: object): RecordLine {
  // An import takes an unescaped U+FFFD as the sign of a wrong encoding.
  const text = `\n    ${JSON.stringify(data).replaceAll("\uFFFD", "\\ufffd")}`;
  return { type, text, byteCount: countUtf8Bytes(text) + 1 };
}

function countBytes(lines: RecordLine[]): number {
  return lines.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

function formatFile(lines: RecordLine[], exportedAt: Date): string {
  const arrays = Object.entries(ARRAY_KEYS).map(([type, key]) => {
    const texts = lines.filter((line) => line.type === type).map(({ text }) => text);
    return `"${key}": [${texts.join(",")}\n  ]`;
  });
  const members = [
    `"format": "${EXPORT_FORMAT}"`,
    `"schemaVersion": ${SCHEMA_VERSION}`,
    `"exportedAt": "${exportedAt.toISOString()}"`,
    ...arrays,
  ];
  return `{\n  ${members.join(",\n  ")}\n}\n`;
}
