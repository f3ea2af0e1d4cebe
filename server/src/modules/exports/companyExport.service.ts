import { attemptAsync, kebabCase } from 'es-toolkit';
import type { MemberContext } from '../../context.ts';
import { streamCsv } from '../../documents/csv.ts';
import type { ExportCell } from '../../documents/table.ts';
import {
  sanitizePathSegment,
  streamZip,
  ZIP_MIME_TYPE,
  type ZipEntry,
} from '../../documents/zip.ts';
import type { FileDownload } from '../../http/fileResponse.ts';
import { CompanySchema } from '../company/company.schemas.ts';
import { EXTENSIONS_BY_MIME_TYPE } from '../files/files.rules.ts';
import { getFileKey } from '../files/files.service.ts';
import { readCompanyRows, type CompanyTableName } from './companyTables.queries.ts';
import { COMPANY_TABLES } from './companyTables.ts';
import { readMembers } from './exportPages.ts';
import { buildMovementTable } from './stockExports.service.ts';

const README = `This is an export of one company from Firmhand.

records/      One CSV file (UTF-8) for each kind of record.
documents/    The archive's files, by folder.
form-photos/  The photos of form submissions, by submission id.

Records refer to each other by id, and to people by the userId in members.csv.
A file's name ends with the fileRef of its record.
A column whose name ends in "Minor" is an amount in the currency's smallest unit, such as cents.
Times that end in Z are in UTC; the others are in the company's time zone.
Text that starts with =, +, - or @ has an apostrophe in front, so that spreadsheets keep it as text.
`;

type RecordPages = AsyncIterable<Record<string, unknown>[]> | Record<string, unknown>[][];

function convertToCell(value: unknown): ExportCell {
  return value === null || typeof value === 'string' || typeof value === 'number'
    ? value
    : JSON.stringify(value);
}

function buildRecordEntry(name: string, columns: string[], recordPages: RecordPages): ZipEntry {
  async function* readRows() {
    for await (const records of recordPages) {
      yield records.map(record => columns.map(column => convertToCell(record[column])));
    }
  }
  const table = { name, columns: columns.map(header => ({ header })), rowPages: readRows() };
  return { name: `records/${kebabCase(name)}.csv`, content: streamCsv(table) };
}

async function* listFiles(
  context: MemberContext,
): AsyncGenerator<{ name: string; fileRef: string }> {
  for await (const documents of readCompanyRows(context, 'archiveDocuments')) {
    for (const { folder, title, fileRef, mimeType } of documents) {
      yield {
        fileRef,
        name: `documents/${sanitizePathSegment(folder)}/${sanitizePathSegment(title)} ${fileRef}.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`,
      };
    }
  }
  for await (const photos of readCompanyRows(context, 'formSubmissionPhotos')) {
    for (const { submissionId, fileRef, fileName } of photos) {
      yield {
        fileRef,
        name: `form-photos/${submissionId}/${fileRef}${fileName.slice(fileName.lastIndexOf('.'))}`,
      };
    }
  }
}

/** A file that is not in storage, as when it is deleted during the export, is named in a list. */
async function* listFileEntries(context: MemberContext): AsyncGenerator<ZipEntry> {
  const { fileStorage, companyId } = context;
  const missingNames = [];
  for await (const { name, fileRef } of listFiles(context)) {
    const key = getFileKey(companyId, fileRef);
    const [error] = await attemptAsync<number, NodeJS.ErrnoException>(() =>
      fileStorage.getSizeBytes(key),
    );
    if (error?.code === 'ENOENT') {
      missingNames.push(name);
    } else {
      yield { name, content: fileStorage.read(key) };
    }
  }
  if (missingNames.length > 0) {
    yield { name: 'missing-files.txt', content: [missingNames.join('\n')] };
  }
}

async function* listEntries(context: MemberContext): AsyncGenerator<ZipEntry> {
  yield { name: 'README.txt', content: [README] };
  yield buildRecordEntry('company', CompanySchema.keyof().options, [[context.company]]);
  yield buildRecordEntry(
    'members',
    ['userId', 'displayName', 'email', 'role', 'status'],
    readMembers(context),
  );
  for (const tableName of Object.keys(COMPANY_TABLES) as CompanyTableName[]) {
    yield buildRecordEntry(
      tableName,
      COMPANY_TABLES[tableName].columns,
      readCompanyRows(context, tableName),
    );
  }
  yield {
    name: 'records/stock-movements.csv',
    content: streamCsv(await buildMovementTable(context, {})),
  };
  yield* listFileEntries(context);
}

export function getCompanyDownload(context: MemberContext): FileDownload {
  return {
    fileName: `${context.company.name}.zip`,
    mimeType: ZIP_MIME_TYPE,
    content: streamZip(listEntries(context)),
  };
}
