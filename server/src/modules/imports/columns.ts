import { isEqual } from 'es-toolkit';
import { createFieldError } from '../../http/apiError.ts';
import type { FieldDefinition } from './importer.ts';
import type { ImportColumn, ImportQuery } from './imports.schemas.ts';
import { buildHeaderKey } from './reader/headerRow.ts';
import type { ParsedRow } from './reader/tableReader.ts';
import { formatCell } from './rowReader.ts';

const TOTAL_WORDS = '(grand|sub)?totals?|totale|totaal|sum|summe|gesamt|toplam|итого';
/** Only these may follow, because "Total Roofing" is a company. */
const TOTAL_SUBJECTS =
  'account|amount|balance|creditor|customer|debtor|due|item|outstanding|owed|payable|quantity|receivable|stock|supplier';
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})((${TOTAL_SUBJECTS})s?)*$`);
const RULE_CELL = /^[-=_*~`]*$/;

/** Gives each field the column that `choices` name, or else the one with its likeliest header. */
export function matchColumns(
  fields: FieldDefinition[],
  header: ParsedRow,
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

/** Whether `row` repeats the header, is a line of dashes, or has "Total" as its only text to import. */
export function isLayoutRow(row: ParsedRow, header: ParsedRow, textIndexes: number[]): boolean {
  const labelIndex = row.cells.findIndex(cell => cell !== '');
  const isTotal =
    textIndexes.every(index => index === labelIndex || !row.cells[index]) &&
    TOTAL_LABEL.test(buildHeaderKey(formatCell(row.cells[labelIndex])));
  const isRule = row.cells.every(cell => RULE_CELL.test(formatCell(cell)));
  return isTotal || isRule || isEqual(row.cells, header.cells);
}
