import { createDateOrderResolver } from "@/services/import/external/calendarDay";
import { convertHtmlToText } from "@/services/import/external/convertHtmlToText";
import type { ParseOptions, ParseTask } from "@/services/import/external/externalFile";
import { forEachInBatches } from "@/services/import/external/forEachInBatches";
import { type Entry, QuoteCollector } from "@/services/import/external/QuoteCollector";
import {
  formatPosition,
  isTrueValue,
  parseAuthor,
  parseTagNames,
} from "@/services/import/external/table/cellValues";
import { createFieldReaders, type FieldReaders } from "@/services/import/external/table/columns";
import { HeadingQueue } from "@/services/import/external/table/HeadingQueue";
import { applyReadwiseRules } from "@/services/import/external/table/readwise";
import type { Table } from "@/services/import/external/table/table";
import { listTableOmissions } from "@/services/import/external/table/tableOmissions";

const TOTALS_PATTERN = /^(?:grand )?totals?:?$/i;
const EXTRA_CELLS_REASON =
  "Has more cells than there are columns. Put quotation marks around text that contains the separator.";

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

function readEntry(cells: string[], number: number, read: FieldReaders): Entry {
  const page = read.page(cells);
  const note = read.note(cells);
  return {
    number,
    text: read.text(cells),
    author: parseAuthor(read.author(cells)),
    source: read.source(cells),
    sourceLocation: page ? formatPosition("p.", page) : read.location(cells),
    dateText: read.date(cells),
    isFavorite: isTrueValue(read.favorite(cells)),
    tagNames: parseTagNames(read.tags(cells)),
    reflectionBodies: note ? [note] : [],
  };
}

export function* parseTable(
  table: Table,
  hasGarbledText: boolean,
  options: ParseOptions,
): ParseTask {
  const { format, columnNames, rows, firstRowNumber } = table;
  const columnCount = columnNames.length;
  const read = createFieldReaders(columnNames);
  const resolveDateOrder = createDateOrderResolver(() => rows.map(read.date), options.dateOrder);
  const collector = new QuoteCollector(format, { hasGarbledText, resolveDateOrder });
  const headings = new HeadingQueue(collector);
  // A blank row is layout in a spreadsheet, but in JSON it stands for an unrecognized item.
  const isJson = format === "jsonList" || format === "koreader";

  yield* forEachInBatches(rows, [0.2, 1], (cells, index) => {
    // Exports that were joined into one file repeat their header.
    if (!isJson && cells[0] === columnNames[0] && cells.join() === columnNames.join()) return;
    const entry = readEntry(cells, firstRowNumber + index, read);
    if (format === "goodreads") entry.text = convertHtmlToText(entry.text);
    const kind = format === "readwise" ? applyReadwiseRules(entry, cells, read) : "quote";

    if (cells.length > columnCount && !isBlank(cells.slice(columnCount))) {
      collector.reportInvalid({ number: entry.number }, EXTRA_CELLS_REASON);
    } else if (kind === "discard") {
      collector.reportSkipped(entry, "Discarded in Readwise.");
    } else if (kind === "heading") {
      headings.addHeading(entry);
    } else if (!isJson && !entry.author && !entry.source && TOTALS_PATTERN.test(entry.text)) {
      collector.reportSkipped(entry, "A row of totals.");
    } else if (entry.text !== "") {
      if (format === "readwise") headings.flushHeadings(entry);
      collector.addEntry(entry);
    } else if (isJson || !isBlank(cells)) {
      collector.reportInvalid(entry, "Has no quote text.");
    }
  });
  headings.flushHeadings();
  const { file } = collector;
  return { ...file, omissions: listTableOmissions(table, file.quotes).concat(file.omissions) };
}
