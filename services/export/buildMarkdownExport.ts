import { parseEntryDate } from "@/services/journal/timestamps";
import { compareStrings } from "@/services/text/compareStrings";
import { formatCount } from "@/services/text/formatCount";
import { formatFullDate } from "@/services/text/formatDate";
import { formatSource } from "@/services/text/formatQuote";
import { normalizeText } from "@/services/text/normalizeText";
import { visitInBatches } from "@/services/visitInBatches";
import type { Reflection } from "@/types/records";
import { escapeMarkdownInline, escapeMarkdownLines } from "./escapeMarkdown";
import type { ExportEntry, ExportSnapshot } from "./exportSnapshot";

/** Returns one section per source, sorted by name, and a last one for quotes without a source. */
export async function buildMarkdownExport(
  { entries }: ExportSnapshot,
  exportedAt: Date,
): Promise<string> {
  const blocksBySource = new Map<string, string[]>();
  await visitInBatches(entries, (entry) => {
    const source = entry.quote.source?.trim() ?? "";
    const key = normalizeText(source);
    const blocks = blocksBySource.get(key) ?? [];
    const separator = blocks.length > 0 ? "---" : formatHeading(source);
    blocks.push(separator, formatEntry(entry));
    blocksBySource.set(key, blocks);
  });

  const sections = [...blocksBySource]
    .sort(([left], [right]) => Number(!left) - Number(!right) || compareStrings(left, right))
    .flatMap(([, blocks]) => blocks);
  const subtitle = `${formatCount(entries.length, "quote")}, exported ${formatFullDate(exportedAt)}`;
  return `${["# Keepline", subtitle].concat(sections).join("\n\n")}\n`;
}

function formatHeading(source: string): string {
  return `## ${escapeMarkdownInline(source) || "No source"}`;
}

function formatEntry({ quote, tagNames, reflections, interpretations }: ExportEntry): string {
  const author = quote.author?.trim();
  const details = [
    author && `— ${author}`,
    formatSource({ sourceLocation: quote.sourceLocation }),
    quote.isFavorite && "★ Favorite",
    tagNames.length > 0 && `Tags: ${tagNames.join(", ")}`,
  ];
  const quoteLines = escapeMarkdownLines(quote.text).map((line) => (line ? `> ${line}` : ">"));
  const blocks = [
    quoteLines.join("\n"),
    escapeMarkdownInline(details.filter(Boolean).join(" · ")),
    ...reflections.map(formatReflection),
    ...interpretations.map(({ content }) => formatLabelledText("AI Interpretation", content)),
  ];
  return blocks.filter(Boolean).join("\n\n");
}

function formatReflection({ body, entryDate, origin }: Reflection): string {
  const label = origin === "syncConflict" ? "Edited on another device" : "Reflection";
  return formatLabelledText(`${label}, ${formatFullDate(parseEntryDate(entryDate))}`, body);
}

function formatLabelledText(label: string, text: string): string {
  return [`**${label}**  `, ...escapeMarkdownLines(text)].join("\n");
}
