import { setImmediate } from 'node:timers/promises';
import { chunk, compact, partition, uniq } from 'es-toolkit';
import type { MemberContext } from '../../context.ts';
import { isLayoutRow, matchColumns } from './columns.ts';
import type { Importer, RecordWrite } from './importer.ts';
import type {
  DecimalMark,
  ImportColumn,
  ImportedRow,
  ImportFault,
  ImportQuery,
} from './imports.schemas.ts';
import { getProvenMark, listNumberReadings } from './numbers.rules.ts';
import type { ParsedTable, ParsedRow } from './reader/tableReader.ts';
import { RowReader } from './rowReader.ts';

const ROWS_PER_TICK = 250;

export interface ImportPlan<Values, Stored> {
  columns: ImportColumn[];
  validRows: (ImportedRow<Values> & RecordWrite<Values, Stored>)[];
  faults: ImportFault[];
  skippedRowNumbers: number[];
}

/** Like `flatMap`, but lets the event loop serve other requests in between. */
async function flatMapInBatches<Row, Result>(
  rows: Row[],
  mapRow: (row: Row) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(rows, ROWS_PER_TICK)) {
    await setImmediate();
    results.push(...batch.flatMap(mapRow));
  }
  return results;
}

/** Returns the decimal mark that the file's numbers prove, unless they disagree. */
async function findDecimalMark(
  rows: ParsedRow[],
  numberIndexes: number[],
  currency: string,
): Promise<DecimalMark | undefined> {
  const marks = await flatMapInBatches(rows, ({ cells }) =>
    numberIndexes
      .map(index => cells[index])
      .filter(cell => typeof cell === 'string')
      .map(text => getProvenMark(listNumberReadings(text, currency))),
  );
  const [mark, otherMark] = uniq(compact(marks));
  return otherMark ? undefined : mark;
}

function getStatus<Values extends object>({
  stored,
  values,
}: RecordWrite<Values, Values>): ImportedRow<Values>['status'] {
  if (!stored) {
    return 'new';
  }
  const keys = Object.keys(values) as (keyof Values)[];
  return keys.every(key => values[key] === stored[key]) ? 'unchanged' : 'changed';
}

/** Works out what importing `table` would store. In a transaction, the matched records are locked. */
export async function planImport<Values extends object, Stored extends Values>(
  context: MemberContext,
  importer: Importer<Values, Stored>,
  { header, rows, encoding }: ParsedTable,
  query: ImportQuery,
): Promise<ImportPlan<Values, Stored>> {
  const columns = matchColumns(importer.fields, header, query.columns);
  if (columns.some(column => column.isUnresolved)) {
    return { columns, validRows: [], faults: [], skippedRowNumbers: [] };
  }
  const numberFields = importer.fields
    .filter(({ isNumeric }) => isNumeric)
    .map(({ field }) => field);
  const [numberColumns, textColumns] = partition(columns, ({ field }) =>
    numberFields.includes(field),
  );
  const listIndexes = (group: ImportColumn[]) => group.flatMap(({ index }) => index ?? []);
  const textIndexes = listIndexes(textColumns);
  const [skippedRows, recordRows] = partition(rows, row => isLayoutRow(row, header, textIndexes));

  const { currency } = context.company;
  const decimalMark =
    query.decimalMark ?? (await findDecimalMark(recordRows, listIndexes(numberColumns), currency));
  const format = {
    fields: importer.fields,
    columns,
    columnCount: header.cells.length,
    isCsv: encoding !== null,
    currency,
    decimalMark,
  };
  const readers = recordRows.map(row => new RowReader(row, format));
  const wellFormedReaders = readers.filter(reader => reader.faults.length === 0);
  const planRow = await importer.createPlanner(context, wellFormedReaders, query);
  const validRows = await flatMapInBatches(wellFormedReaders, reader => {
    const write = planRow(reader);
    return reader.faults.length > 0
      ? []
      : [{ ...write, rowNumber: reader.rowNumber, status: getStatus<Values>(write) }];
  });

  return {
    columns,
    validRows,
    faults: readers.flatMap(reader => reader.faults),
    skippedRowNumbers: skippedRows.map(row => row.rowNumber),
  };
}
