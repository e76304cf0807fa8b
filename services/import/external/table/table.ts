import type { ExternalFormat } from "@/services/import/external/externalFile";

/** The form to which every CSV, TSV and JSON format is reduced. */
export interface Table {
  format: ExternalFormat;
  columnNames: string[];
  /** The user's own columns that match no field. An app's export has none. */
  unknownColumnNames?: string[];
  /** The keys under which a JSON object lists its quotes. They can be titles, authors or topics. */
  listNames?: string[];
  rows: string[][];
  /** The number by which the user knows `rows[0]`. */
  firstRowNumber: number;
}
