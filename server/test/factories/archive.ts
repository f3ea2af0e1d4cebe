import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { fetchAllPages } from '../pagination.ts';
import { buildJpegBytes, uploadTestFile } from './files.ts';
import { createTestAccount, createTestEntry } from './finance.ts';
import { createTestItem } from './stock.ts';
import { createTestTask } from './tasks.ts';

/** Uploads `bytes`, by default a photo, which needs no text extraction. */
export async function buildDocumentInput(member, { bytes, ...values } = {}) {
  const { fileRef } = await uploadTestFile(member, bytes ?? (await buildJpegBytes()));
  return {
    id: randomUUID(),
    fileRef,
    fileName: 'lease.jpg',
    title: 'Warehouse lease',
    folder: 'Contracts',
    ...values,
  };
}

export async function createTestDocument(member, values = {}) {
  return requireSuccess(
    member.post('/archive/documents', await buildDocumentInput(member, values)),
  );
}

export async function listTitles(member, query = {}) {
  const documents = await fetchAllPages(member, `/archive/documents?${new URLSearchParams(query)}`);
  return documents.map(document => document.title);
}

const RECORD_FACTORIES = {
  task: (member, title) => createTestTask(member, { title }),
  entry: async (member, name) => createTestEntry(member, await createTestAccount(member, { name })),
  item: (member, name) => createTestItem(member, { name }),
};

export async function createAttachmentTarget(member, recordType, name = 'Test record') {
  const record = await RECORD_FACTORIES[recordType](member, name);
  return { recordType, recordId: record.id };
}

/** Returns the path of the target's attachments, or of its attachment of `document`. */
export function getAttachmentPath({ recordType, recordId }, document?) {
  return `/attachments/${recordType}/${recordId}${document ? `/${document.id}` : ''}`;
}
