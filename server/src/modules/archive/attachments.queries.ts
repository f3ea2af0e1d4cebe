import { z } from 'zod';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { canSeeRestricted } from './archive.rules.ts';
import type { Attachment, AttachmentTarget, DocumentUsage } from './archive.schemas.ts';

const RECORD_TABLES = { task: 'tasks', entry: 'financeEntries', item: 'stockItems' } as const;

export function findTargetRecord(
  { db, companyId }: CompanyScope,
  { recordType, recordId }: AttachmentTarget,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom(RECORD_TABLES[recordType])
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', recordId)
    .executeTakeFirst();
}

export async function insertAttachment(
  { db, companyId }: CompanyScope,
  attachment: Attachment,
): Promise<void> {
  await db
    .insertInto('attachments')
    .values({ companyId, ...attachment })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteAttachment(
  { db, companyId }: CompanyScope,
  attachment: Attachment,
): Promise<void> {
  await db
    .deleteFrom('attachments')
    .where(eb => eb.and({ companyId, ...attachment }))
    .execute();
}

/** Lists the records that a document is attached to, oldest attachment first. Staff get no entries. */
export async function findUsagePage(
  context: MemberContext,
  documentId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<DocumentUsage>> {
  const usages = await context.db
    .selectFrom('attachments')
    .leftJoin('tasks', 'tasks.id', 'attachments.taskId')
    .leftJoin('stockItems', 'stockItems.id', 'attachments.itemId')
    .leftJoin('financeEntries', 'financeEntries.id', 'attachments.entryId')
    .leftJoin('financeAccounts', 'financeAccounts.id', 'financeEntries.accountId')
    .select(['recordType', 'recordId', 'attachments.sequence', 'financeEntries.date'])
    .select(({ fn }) =>
      fn.coalesce('tasks.title', 'stockItems.name', 'financeAccounts.name').$notNull().as('title'),
    )
    .where('attachments.companyId', '=', context.companyId)
    .where('documentId', '=', documentId)
    .where('attachments.sequence', '>', decodeCursor(cursor, z.int()) ?? 0)
    .$if(!canSeeRestricted(context), select => select.where('recordType', '!=', 'entry'))
    .orderBy('attachments.sequence')
    .limit(limit + 1)
    .execute();
  return buildPage(usages, limit, usage => usage.sequence);
}
