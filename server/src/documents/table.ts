export type ExportCell = string | number | null;

export interface ExportColumn {
  header: string;
  /** In characters. */
  width?: number;
  /** Marks cells that hold `YYYY-MM-DD` or, in local time, `YYYY-MM-DD HH:mm:ss`. */
  type?: 'date' | 'dateTime';
  /** The fixed number of decimals of an amount. */
  decimalCount?: number;
}

/** The content of a spreadsheet. A string cell stays text, whatever it starts with. */
export interface ExportTable {
  /** Names the sheet and the file. */
  name: string;
  columns: ExportColumn[];
  rowPages: AsyncIterable<ExportCell[][]> | Iterable<ExportCell[][]>;
}
