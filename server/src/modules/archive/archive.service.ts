import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../http/apiError.ts';
import type { ArchiveDocument } from './archive.schemas.ts';
import { findDocument } from './documents.queries.ts';

export { findDocumentPage as listDocuments } from './documents.queries.ts';

export async function getDocument(context: MemberContext, id: string): Promise<ArchiveDocument> {
  return requireFound(await findDocument(context, { id }), `documentId ${id}`);
}

/** Returns undefined unless `fileRef` belongs to a document that the caller may see. */
export function findReadableDocumentFile(
  context: MemberContext,
  fileRef: string,
): Promise<{ fileName: string } | undefined> {
  return findDocument(context, { fileRef });
}
