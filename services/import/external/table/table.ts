import type { ExternalFormat } from "@/services/import/external/externalFile";

/** The form to which every CSV, TSV and JSON format is reduced. */
export interface Table {
  format: ExternalFormat;
  columnNames: string[];
  rows: string[][];
  /** The number by which the user knows `rows[0]`. */
  firstRowNumber: number;
}
