import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { CompanyScope, MemberContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildSearchText } from '../../text/searchText.ts';
import { buildNameKey, canSeeRestricted } from './archive.rules.ts';
import {
  DocumentSchema,
  type ArchiveDocument,
  type AttachmentTarget,
  type DocumentQuery,
} from './archive.schemas.ts';
import { matchDocumentSearch } from './documentTexts.queries.ts';

const DOCUMENT_COLUMNS = [
  ...DocumentSchema.omit({ uploadStatus: true }).keyof().options,
  sql<'done'>`'done'`.as('uploadStatus'),
];
const DocumentCursorSchema = z.object({ at: TimestampSchema, id: IdSchema });

type DocumentValues = Pick<
  ArchiveDocument,
  'title' | 'folder' | 'tags' | 'restricted' | 'expiryDate'
>;
type DocumentKey = Pick<ArchiveDocument, 'id'> | Pick<ArchiveDocument, 'fileRef'>;

/** Every read on behalf of a member starts here, so that staff never reach a restricted document. */
export function selectVisibleDocuments(
  context: MemberContext,
): SelectQueryBuilder<DB, 'archiveDocuments', object> {
  const select = context.db
    .selectFrom('archiveDocuments')
    .where('companyId', '=', context.companyId);
  return canSeeRestricted(context) ? select : select.where('restricted', '=', false);
}

/** Lists documents newest first. */
export async function findDocumentPage(
  context: MemberContext,
  { search, folder, attachedTo, limit, cursor }: DocumentQuery & { attachedTo?: AttachmentTarget },
): Promise<Page<ArchiveDocument>> {
  const lastKey = decodeCursor(cursor, DocumentCursorSchema);
  let select = selectVisibleDocuments(context)
    .select(DOCUMENT_COLUMNS)
    .where(matchDocumentSearch(context.companyId, search))
    .orderBy(sql`at desc, id desc`)
    .limit(limit + 1);
  if (folder) {
    select = select.where('folderKey', '=', buildNameKey(folder));
  }
  if (attachedTo) {
    const attachedIds = context.db
      .selectFrom('attachments')
      .select('documentId')
      .where(eb => eb.and(attachedTo));
    select = select.where('id', 'in', attachedIds);
  }
  if (lastKey) {
    select = select.where(sql<boolean>`(at, id) < (${new Date(lastKey.at)}, ${lastKey.id})`);
  }
  return buildPage(await select.execute(), limit, ({ at, id }) => ({ at, id }));
}

function selectDocument(context: MemberContext, key: DocumentKey) {
  return selectVisibleDocuments(context)
    .select(DOCUMENT_COLUMNS)
    .where(eb => eb.and(key));
}

export function findDocument(
  context: MemberContext,
  key: DocumentKey,
): Promise<ArchiveDocument | undefined> {
  return selectDocument(context, key).executeTakeFirst();
}

export function lockDocument(
  context: MemberContext,
  key: DocumentKey,
): Promise<ArchiveDocument | undefined> {
  return selectDocument(context, key).forNoKeyUpdate().executeTakeFirst();
}

type ExpiringDocument = Pick<
  ArchiveDocument,
  'id' | 'companyId' | 'title' | 'restricted' | 'uploadedBy'
> & {
  expiryDate: string;
  timeZone: string;
};

/** Finds every company's documents that expire from `firstDate` through `lastDate`. */
export function findExpiringDocuments(
  db: Database,
  firstDate: string,
  lastDate: string,
): Promise<ExpiringDocument[]> {
  return db
    .selectFrom('archiveDocuments')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['archiveDocuments.id', 'companyId', 'title', 'restricted', 'uploadedBy'])
    .select(['expiryDate', 'timeZone'])
    .where(eb => eb.between('expiryDate', firstDate, lastDate))
    .$narrowType<{ expiryDate: string }>()
    .execute();
}

function buildDerivedColumns({ title, folder, tags }: DocumentValues) {
  return { folderKey: buildNameKey(folder), searchText: buildSearchText(title, ...tags) };
}

export function insertDocument(
  { db, companyId }: CompanyScope,
  values: Omit<ArchiveDocument, 'companyId' | 'uploadStatus'>,
): Promise<ArchiveDocument> {
  return db
    .insertInto('archiveDocuments')
    .values({ companyId, ...values, ...buildDerivedColumns(values) })
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateDocumentRow(
  { db, companyId }: CompanyScope,
  document: ArchiveDocument,
  changes: Partial<DocumentValues>,
): Promise<ArchiveDocument> {
  return db
    .updateTable('archiveDocuments')
    .set({ ...changes, ...buildDerivedColumns({ ...document, ...changes }) })
    .where('companyId', '=', companyId)
    .where('id', '=', document.id)
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}
