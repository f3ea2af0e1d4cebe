import { v4 as generateUuid } from 'uuid';

export function createTestDocument(member, { mimeType = 'application/pdf', ...values } = {}) {
  const file = { name: 'lease.pdf', mimeType, bytes: new Uint8Array(2048) };
  const { fileRef } = member.call('uploadFile', {}, file);
  return member.call('createDocument', {
    createDocumentInput: {
      id: generateUuid(),
      fileRef,
      fileName: file.name,
      title: 'Warehouse lease',
      folder: 'Contracts',
      ...values,
    },
  });
}
