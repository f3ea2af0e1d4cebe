import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { countBy, uniqBy } from 'es-toolkit';
import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { readMultipart } from '../../http/multipart.ts';
import { requireActiveCaller } from '../members/members.service.ts';
import { requireRole } from '../members/roles.ts';
import { requireActiveSession } from '../sessions/sessions.service.ts';
import { listEncodingSamples } from './encodingSamples.ts';
import type { Importer } from './importer.ts';
import { planImport, type ImportPlan } from './importPlan.ts';
import { lockImports } from './imports.queries.ts';
import {
  MAX_IMPORT_BYTES,
  type ImportedRow,
  type ImportQuery,
  type ImportSummary,
} from './imports.schemas.ts';
import { buildHeaderKey } from './reader/headerRow.ts';
import { readTable, type ParsedTable } from './reader/tableReader.ts';
import { formatCell } from './rowReader.ts';

const PREVIEW_ROW_COUNT = 5;
const MAX_REPORTED_FAULT_COUNT = 1000;

function requireNoFaults({ columns, faults }: ImportPlan<unknown, unknown>): void {
  const entries = [
    ...columns
      .filter(column => column.isUnresolved)
      .map(({ field }) => [`columns.${field}`, 'needs exactly one column'] as const),
    ...faults
      .slice(0, MAX_REPORTED_FAULT_COUNT)
      .map(
        ({ rowNumber, field = 'cells', cause, value }) =>
          [`rows.${rowNumber}.${field}`, `${cause} ${JSON.stringify(value)}`] as const,
      ),
  ];
  if (entries[0]) {
    throw new ApiError(
      'import_has_errors',
      `nothing was stored; the first fault is ${entries[0].join(': ')}`,
      {
        fieldErrors: Object.fromEntries(entries),
      },
    );
  }
}

function storeTable<Values extends object, Stored extends Values>(
  context: MemberContext,
  importer: Importer<Values, Stored>,
  table: ParsedTable,
  query: ImportQuery,
): Promise<ImportPlan<Values, Stored>> {
  return runInTransaction(context, async transaction => {
    await lockImports(transaction);
    const plan = await planImport(transaction, importer, table, query);
    requireNoFaults(plan);
    const writes = plan.validRows.filter(row => row.status !== 'unchanged');
    if (writes.length > 0) {
      await importer.store(transaction, writes);
    }
    return plan;
  });
}

function describeFile(
  bytes: Buffer,
  { header, rows, hasDecodingError, ...table }: ParsedTable,
  query: ImportQuery,
) {
  const isEncodingChosen = table.encoding === query.encoding;
  return {
    ...table,
    sizeBytes: bytes.length,
    encodingSamples: hasDecodingError || isEncodingChosen ? listEncodingSamples(bytes) : [],
    headerRowNumber: header.rowNumber,
    headers: header.cells.map((cell, index) => ({
      title: formatCell(cell),
      sample: formatCell(rows[0]?.cells[index]),
    })),
  };
}

function describePlan<Values>({ validRows, faults, ...plan }: ImportPlan<Values, unknown>) {
  const counts = countBy(validRows, row => row.status);
  return {
    ...plan,
    newCount: counts.new ?? 0,
    changedCount: counts.changed ?? 0,
    unchangedCount: counts.unchanged ?? 0,
    faultyCount: uniqBy(faults, fault => fault.rowNumber).length,
    faults: faults.slice(0, MAX_REPORTED_FAULT_COUNT),
    rows: validRows.slice(0, PREVIEW_ROW_COUNT).map(({ stored, ...row }) => row),
  };
}

/** Stores every row of the uploaded file or none, or with `dryRun` only reports what it would do. */
export async function importFile<Values extends object, Stored extends Values>(
  context: MemberContext,
  importer: Importer<Values, Stored>,
  request: IncomingMessage,
  query: ImportQuery,
): Promise<ImportSummary & { rows: ImportedRow<Values>[] }> {
  const bytes = await readMultipart(request, {
    maxFileBytes: MAX_IMPORT_BYTES,
    tooLargeCode: 'import_too_large',
    consumeFile: buffer,
  });
  return context.workQueues.imports.run(async () => {
    // The caller may have lost access during the upload.
    await requireActiveSession(context);
    requireRole(await requireActiveCaller(context), [context.role, 'admin']);
    const table = await readTable(bytes, {
      headerKeys: importer.fields.flatMap(({ headers }) => headers.map(buildHeaderKey)),
      encoding: query.encoding,
      sheetIndex: query.sheetIndex,
    });
    const plan = await (query.dryRun ? planImport : storeTable)(context, importer, table, query);
    return { ...describeFile(bytes, table, query), ...describePlan(plan) };
  });
}
