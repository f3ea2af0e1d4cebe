import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { requireRestrictionAccess } from './archive.rules.ts';
import type {
  ArchiveDocument,
  Attachment,
  AttachmentTarget,
  DocumentUsage,
} from './archive.schemas.ts';
import { emitArchiveChanged } from './archiveEvents.ts';
import {
  deleteAttachment,
  findTargetRecord,
  findUsagePage,
  insertAttachment,
} from './attachments.queries.ts';
import { findDocument, findDocumentPage, lockDocument } from './documents.queries.ts';

export async function requireTargetAccess(
  context: MemberContext,
  target: AttachmentTarget,
): Promise<void> {
  requireRestrictionAccess(context, target.recordType === 'entry');
  requireFound(
    await findTargetRecord(context, target),
    `${target.recordType}Id ${target.recordId}`,
  );
}

export async function listAttachments(
  context: MemberContext,
  target: AttachmentTarget,
  query: PageQuery,
): Promise<Page<ArchiveDocument>> {
  await requireTargetAccess(context, target);
  return findDocumentPage(context, { ...query, attachedTo: target });
}

function changeAttachment(
  context: MemberContext,
  attachment: Attachment,
  write: (transaction: MemberContext, attachment: Attachment) => Promise<void>,
): Promise<void> {
  const { documentId: id, recordType } = attachment;
  return runInTransaction(context, async transaction => {
    await requireTargetAccess(transaction, attachment);
    const document = requireFound(await lockDocument(transaction, { id }), `documentId ${id}`);
    await write(transaction, attachment);
    emitArchiveChanged(transaction, { restricted: document.restricted || recordType === 'entry' });
  });
}

export function attachDocument(context: MemberContext, attachment: Attachment): Promise<void> {
  return changeAttachment(context, attachment, insertAttachment);
}

export function detachDocument(context: MemberContext, attachment: Attachment): Promise<void> {
  return changeAttachment(context, attachment, deleteAttachment);
}

export async function listDocumentUsages(
  context: MemberContext,
  id: string,
  query: PageQuery,
): Promise<Page<DocumentUsage>> {
  requireFound(await findDocument(context, { id }), `documentId ${id}`);
  return findUsagePage(context, id, query);
}
