import type { z } from 'zod';
import type { FieldDefinition } from './importer.ts';
import type { DecimalMark, ImportColumn, ImportFault, ImportField } from './imports.schemas.ts';
import { listNumberReadings, scaleToInteger } from './numbers.rules.ts';
import type { ParsedCell, ParsedRow } from './reader/tableReader.ts';

/** A spreadsheet keeps this many digits of a number. */
const SPREADSHEET_PRECISION = 15;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(DIV\/0|VALUE|REF|NUM|NULL|SPILL|CALC)!)$/;
/** How a spreadsheet writes a long number to a CSV file. */
const ROUNDED_NUMBER = /^-?\d([.,]\d+)?E\+\d\d$/i;
/** The apostrophe with which a CSV export keeps text from being read as a formula. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@\t\r])/;
/** Accounting formats show a dash in place of no amount. */
const BLANK_NUMBER = /^[\s\p{Sc}\p{Pd}]*$/u;

interface RowFormat {
  fields: FieldDefinition[];
  columns: ImportColumn[];
  columnCount: number;
  isCsv: boolean;
  currency: string;
  /** Decides the numbers that have two readings. */
  decimalMark?: DecimalMark;
}

interface NumberLimits {
  decimalCount: number;
  maximum: number;
  isSigned?: boolean;
}

export function formatCell(cell: ParsedCell = ''): string {
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(SPREADSHEET_PRECISION)));
  }
  return typeof cell === 'string' ? cell : cell.date;
}

/** Returns a code of digits as a spreadsheet saves it after reading it as a number. */
export function dropLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

/** Reads one row's cells by field and collects their faults. A blank or faulty cell is undefined. */
export class RowReader {
  readonly rowNumber: number;
  readonly faults: ImportFault[] = [];
  readonly #cells: ParsedCell[];
  readonly #format: RowFormat;

  constructor({ rowNumber, cells, hasQuoteError }: ParsedRow, format: RowFormat) {
    this.rowNumber = rowNumber;
    this.#cells = cells;
    this.#format = format;
    // An unquoted delimiter, as in 12,5, shifts the cells after it.
    const extraCell = cells.slice(format.columnCount).find(cell => cell !== '');
    if (hasQuoteError) {
      this.faults.push({ rowNumber, value: '', cause: 'invalid_quotes' });
    } else if (extraCell !== undefined) {
      this.faults.push({ rowNumber, value: formatCell(extraCell), cause: 'extra_cells' });
    }
  }

  #getCell(field: ImportField): ParsedCell {
    const index = this.#format.columns.find(column => column.field === field)?.index;
    return this.#cells[index ?? -1] ?? '';
  }

  /** Returns the cell's text unchecked. */
  getText(field: ImportField): string {
    const cellText = formatCell(this.#getCell(field));
    const definition = this.#format.fields.find(candidate => candidate.field === field);
    const text = cellText.replace(definition?.ignoredPattern ?? '', '');
    return this.#format.isCsv ? text.replace(FORMULA_ESCAPE, '') : text;
  }

  /** Keeps only the first fault of each field. */
  addFault(
    field: ImportField,
    cause: ImportFault['cause'],
    details?: Pick<ImportFault, 'limit' | 'otherRowNumber' | 'otherName'>,
  ): undefined {
    if (!this.faults.some(fault => fault.field === field)) {
      this.faults.push({
        rowNumber: this.rowNumber,
        field,
        value: this.getText(field),
        cause,
        ...details,
      });
    }
  }

  #readCell(field: ImportField): string | number | undefined {
    const cell = this.#getCell(field);
    if (typeof cell !== 'string') {
      return typeof cell === 'number' ? cell : this.addFault(field, 'date_cell');
    }
    if (FORMULA_ERROR.test(cell)) {
      return this.addFault(field, 'formula_error');
    }
    if (ROUNDED_NUMBER.test(cell)) {
      return this.addFault(field, 'digits_lost');
    }
    return this.getText(field) || undefined;
  }

  readText(field: ImportField, schema: z.ZodType): string | undefined {
    const cell = this.#readCell(field);
    if (cell === undefined) {
      return undefined;
    }
    if (typeof cell === 'number' && Math.abs(cell) >= 10 ** SPREADSHEET_PRECISION) {
      return this.addFault(field, 'digits_lost');
    }
    const text = formatCell(cell);
    const issue = schema.safeParse(text).error?.issues[0];
    if (issue?.code === 'too_big') {
      return this.addFault(field, 'too_long', { limit: Number(issue.maximum) });
    }
    return issue || text.includes('\uFFFD') ? this.addFault(field, 'invalid_characters') : text;
  }

  #readNumber(field: ImportField): number | undefined {
    const cell = this.#readCell(field);
    if (typeof cell !== 'string') {
      return cell;
    }
    if (BLANK_NUMBER.test(cell)) {
      return undefined;
    }
    const { currency, decimalMark } = this.#format;
    const readings = listNumberReadings(cell, currency);
    const { point, comma } = readings;
    if (point !== undefined && comma !== undefined && point !== comma) {
      return decimalMark ? readings[decimalMark] : this.addFault(field, 'ambiguous_number');
    }
    return point ?? comma ?? this.addFault(field, 'invalid_number');
  }

  /** Returns the number in units of its last decimal: thousandths, or minor units of money. */
  readScaledNumber(
    field: ImportField,
    { decimalCount, maximum, isSigned }: NumberLimits,
  ): number | undefined {
    const value = this.#readNumber(field);
    if (value === undefined) {
      return undefined;
    }
    if (Math.abs(value) > maximum) {
      return this.addFault(field, 'too_large', { limit: maximum });
    }
    const integer = scaleToInteger(value, decimalCount);
    if (integer === undefined) {
      return this.addFault(field, 'too_many_decimals', { limit: decimalCount });
    }
    return integer < 0 && !isSigned ? this.addFault(field, 'negative') : integer;
  }

  /** Reports a duplicate if an earlier row has claimed `key` in `rowNumbersByKey`. */
  claimKey(field: ImportField, key: string, rowNumbersByKey: Map<string, number>): void {
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber === undefined) {
      rowNumbersByKey.set(key, this.rowNumber);
    } else {
      this.addFault(field, 'duplicate', { otherRowNumber });
    }
  }
}
