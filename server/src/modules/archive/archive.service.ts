import { capTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/apiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { claimFile, deleteFile, getFileKey } from '../files/files.service.ts';
import { extractDocumentTextJob } from './archive.jobs.ts';
import {
  removeDuplicateTags,
  requireEditAccess,
  requireRestrictionAccess,
} from './archive.rules.ts';
import type {
  ArchiveDocument,
  CreateDocumentInput,
  DocumentDetail,
  UpdateDocumentInput,
} from './archive.schemas.ts';
import { emitArchiveChanged } from './archiveEvents.ts';
import { insertAttachment } from './attachments.queries.ts';
import { requireTargetAccess } from './attachments.service.ts';
import { findFolderSpelling } from './documentGroups.queries.ts';
import {
  findDocument,
  insertDocument,
  lockDocument,
  updateDocumentRow,
} from './documents.queries.ts';

export { findDocumentPage as listDocuments } from './documents.queries.ts';

async function getDocument(context: MemberContext, id: string): Promise<ArchiveDocument> {
  return requireFound(await findDocument(context, { id }), `documentId ${id}`);
}

export async function getDocumentDetail(
  context: MemberContext,
  id: string,
): Promise<DocumentDetail> {
  const document = await getDocument(context, id);
  return { ...document, shareUrl: `${context.config.PUBLIC_URL}/links/document/${id}` };
}

/** Returns undefined unless `fileRef` belongs to a document that the caller may see. */
export function findReadableDocumentFile(
  context: MemberContext,
  fileRef: string,
): Promise<{ fileName: string } | undefined> {
  return findDocument(context, { fileRef });
}

async function storeDocument(
  transaction: MemberContext,
  { attachTo, ...input }: CreateDocumentInput,
): Promise<ArchiveDocument> {
  requireRestrictionAccess(transaction, input.restricted);
  const document = await insertDocument(transaction, {
    ...input,
    ...(await claimFile(transaction, input.fileRef, 'document')),
    folder: await findFolderSpelling(transaction, input.folder, input.id),
    tags: removeDuplicateTags(input.tags ?? []),
    restricted: input.restricted === true || attachTo?.recordType === 'entry',
    expiryDate: input.expiryDate ?? null,
    uploadedBy: transaction.userId,
    at: capTimestamp(transaction.clock, input.at),
  });
  if (attachTo) {
    await requireTargetAccess(transaction, attachTo);
    await insertAttachment(transaction, { ...attachTo, documentId: document.id });
  }
  if (document.mimeType === 'application/pdf') {
    const storageKey = getFileKey(document.companyId, document.fileRef);
    await enqueueJob(transaction, extractDocumentTextJob, { documentId: document.id, storageKey });
  }
  emitArchiveChanged(transaction, document);
  return document;
}

export function createDocument(
  context: MemberContext,
  input: CreateDocumentInput,
): Promise<WriteResult<ArchiveDocument>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createDocument', input],
    read: transaction => getDocument(transaction, input.id),
    write: transaction => storeDocument(transaction, input),
  });
}

export function updateDocument(
  context: MemberContext,
  id: string,
  changes: UpdateDocumentInput,
): Promise<ArchiveDocument> {
  return runInTransaction(context, async transaction => {
    const storedDocument = requireFound(
      await lockDocument(transaction, { id }),
      `documentId ${id}`,
    );
    requireEditAccess(context, storedDocument);
    requireRestrictionAccess(context, changes.restricted);
    const document = await updateDocumentRow(transaction, storedDocument, {
      ...changes,
      ...(changes.folder && { folder: await findFolderSpelling(transaction, changes.folder, id) }),
      ...(changes.tags && { tags: removeDuplicateTags(changes.tags) }),
    });
    emitArchiveChanged(transaction, {
      restricted: storedDocument.restricted && document.restricted,
    });
    return document;
  });
}

/** Deletes a document with its file, or an upload of the caller that no record has claimed. */
export function deleteDocumentFile(context: MemberContext, fileRef: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const document = await lockDocument(transaction, { fileRef });
    if (document) {
      requireEditAccess(context, document);
      emitArchiveChanged(transaction, document);
    } else {
      await claimFile(transaction, fileRef, 'document');
    }
    // The deletion cascades to the document, its text and its attachments.
    await deleteFile(transaction, fileRef);
  });
}
