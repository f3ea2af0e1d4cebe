import { v4 as generateUuid } from 'uuid';
import { ApiError } from '../../../server/src/http/apiError.ts';
import {
  ACCEPTED_MIME_TYPES,
  MAX_FILE_BYTES,
} from '../../../server/src/modules/files/files.rules.ts';
import type { UploadedFile } from '../../../src/state/api/generated/endpoints';
import type { FakeCaller, FakeDatabase, FakeFile, FakeHandlers } from '../fakeTypes';

function getFile(
  database: FakeDatabase,
  caller: FakeCaller,
  fileRef: string,
  state: 'claimed' | 'unclaimed',
) {
  const file = database.files.get(fileRef);
  const isAvailable =
    state === 'claimed' ? file?.isClaimed : !file?.isClaimed && file?.uploadedBy === caller.userId;
  if (file?.companyId !== caller.companyId || !isAvailable) {
    throw new ApiError('file_not_found', `fileRef ${fileRef} is not available to the caller`);
  }
  return file;
}

export function claimFakeFile(
  database: FakeDatabase,
  caller: FakeCaller,
  fileRef: string,
): UploadedFile {
  const file = getFile(database, caller, fileRef, 'unclaimed');
  file.isClaimed = true;
  return { fileRef, mimeType: file.mimeType, sizeBytes: file.bytes.length };
}

/** The fake trusts the declared type, and neither scales images nor lays out pages. */
export function createFileHandlers(database: FakeDatabase): FakeHandlers {
  function storeFile(file: FakeFile | undefined, { companyId, userId }: FakeCaller): UploadedFile {
    if (!file || !ACCEPTED_MIME_TYPES.includes(file.mimeType)) {
      throw new ApiError('unsupported_file_type', `file type ${file?.mimeType} is not accepted`);
    }
    if (file.bytes.length > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    const fileRef = generateUuid();
    database.files.set(fileRef, { ...file, companyId, uploadedBy: userId, isClaimed: false });
    return { fileRef, mimeType: file.mimeType, sizeBytes: file.bytes.length };
  }

  return {
    uploadFile: (_args, caller) => storeFile(caller.file, caller),
    combinePages({ combinePagesInput: { fileRefs } }, caller) {
      const pages = fileRefs.map(fileRef => getFile(database, caller, fileRef, 'unclaimed'));
      const bytes = Uint8Array.from(pages.flatMap(page => [...page.bytes]));
      fileRefs.forEach(fileRef => database.files.delete(fileRef));
      return storeFile({ name: 'scan.pdf', mimeType: 'application/pdf', bytes }, caller);
    },
    downloadFile: ({ fileRef }, caller) => getFile(database, caller, fileRef, 'claimed'),
    downloadThumbnail: ({ fileRef }, caller) => getFile(database, caller, fileRef, 'claimed'),
  };
}
