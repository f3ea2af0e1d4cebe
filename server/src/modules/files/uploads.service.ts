import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { sumBy } from 'es-toolkit';
import { getTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { readMultipart } from '../../http/multipart.ts';
import {
  deleteFileRow,
  findUnclaimedFiles,
  insertFile,
  updateUnclaimedFile,
} from './files.queries.ts';
import { MAX_FILE_BYTES } from './files.rules.ts';
import type { UploadedFile } from './files.schemas.ts';
import { deleteUnclaimedFiles, getFileKey, requireFile } from './files.service.ts';
import { renderPagesAsPdf } from './images.ts';
import { detectMimeType } from './mimeTypes.ts';

function requireAcceptedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
}

/** Creates an unclaimed file from the bytes that `writeContent` stores at the key it is given. */
async function createFile(
  context: MemberContext,
  writeContent: (key: string) => Promise<unknown>,
): Promise<UploadedFile> {
  const { fileStorage } = context;
  const fileRef = randomUUID();
  const key = getFileKey(context.companyId, fileRef);
  await insertFile(context, fileRef, getTimestamp(context.clock));
  try {
    await writeContent(key);
    const sizeBytes = await fileStorage.getSizeBytes(key);
    requireAcceptedSize(sizeBytes);
    const mimeType = await detectMimeType(fileStorage.getPath(key));
    return requireFile(
      await updateUnclaimedFile(context, fileRef, { mimeType, sizeBytes }),
      fileRef,
    );
  } catch (error) {
    await fileStorage.remove(key);
    await deleteFileRow(context, fileRef);
    throw error;
  }
}

export function uploadFile(
  context: MemberContext,
  request: IncomingMessage,
): Promise<UploadedFile> {
  return createFile(context, key =>
    readMultipart(request, {
      maxFileBytes: MAX_FILE_BYTES,
      tooLargeCode: 'file_too_large',
      consumeFile: content => context.fileStorage.write(key, content),
    }),
  );
}

/** Replaces the caller's unclaimed JPEG uploads with one unclaimed PDF, a page for each. */
export async function combinePages(
  context: MemberContext,
  fileRefs: string[],
): Promise<UploadedFile> {
  const { fileStorage, companyId } = context;
  const files = await findUnclaimedFiles(context, fileRefs);
  const pages = fileRefs.map(fileRef =>
    requireFile(
      files.find(file => file.fileRef === fileRef),
      fileRef,
    ),
  );
  const nonJpegPage = pages.find(page => page.mimeType !== 'image/jpeg');
  if (nonJpegPage) {
    throw new ApiError('unsupported_file_type', `fileRef ${nonJpegPage.fileRef} is not image/jpeg`);
  }
  requireAcceptedSize(sumBy(pages, page => page.sizeBytes));

  const pdf = await renderPagesAsPdf(
    fileRefs.map(fileRef => fileStorage.getPath(getFileKey(companyId, fileRef))),
  );
  const combinedFile = await createFile(context, key => fileStorage.write(key, pdf));
  await deleteUnclaimedFiles(context, { fileRefs });
  return combinedFile;
}
