import { isEqual } from 'es-toolkit';
import { createFieldError } from '../../http/apiError.ts';
import type { FieldDefinition } from './importer.ts';
import type { ImportColumn, ImportQuery } from './imports.schemas.ts';
import { buildHeaderKey } from './reader/headerRow.js';
import type { TableRow } from './reader/tableReader.ts';
import { formatCell } from './rowReader.ts';

const TOTAL_WORDS = '(grand|sub)?totals?|totale|totaal|sum|summe|gesamt|toplam|итого';
/** Only these may follow, because "Total Roofing" is a company. */
const TOTAL_SUBJECTS =
  'account|amount|balance|creditor|customer|debtor|due|item|outstanding|owed|payable|quantity|receivable|stock|supplier';
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})((${TOTAL_SUBJECTS})s?)*$`);

/** Gives each field the column that `choices` name, or else the one with its likeliest header. */
export function matchColumns(
  fields: FieldDefinition[],
  header: TableRow,
  choices: ImportQuery['columns'] = {},
): ImportColumn[] {
  const chosenIndexes = Object.values(choices);
  if (chosenIndexes.some(index => index !== null && index >= header.cells.length)) {
    throw createFieldError(
      'invalid_value',
      'columns',
      `column indexes must be below ${header.cells.length}`,
    );
  }
  const keys = header.cells.map((cell, index) =>
    chosenIndexes.includes(index) ? '' : buildHeaderKey(formatCell(cell)),
  );

  return fields.map(({ field, headers, isRequired = false }) => {
    const choice = choices[field];
    const key = headers.map(buildHeaderKey).find(headerKey => keys.includes(headerKey));
    if (choice !== undefined || key === undefined) {
      const index = choice ?? null;
      return { field, index, isUnresolved: isRequired && index === null };
    }
    const isRepeated = keys.indexOf(key) !== keys.lastIndexOf(key);
    return { field, index: isRepeated ? null : keys.indexOf(key), isUnresolved: isRepeated };
  });
}

/** Whether `row` repeats the header, or starts with "Total" and has no other text to import. */
export function isSummaryRow(row: TableRow, header: TableRow, textIndexes: number[]): boolean {
  const labelIndex = row.cells.findIndex(cell => cell !== '');
  const isTotal =
    textIndexes.every(index => index === labelIndex || !row.cells[index]) &&
    TOTAL_LABEL.test(buildHeaderKey(formatCell(row.cells[labelIndex])));
  return isTotal || isEqual(row.cells, header.cells);
}
