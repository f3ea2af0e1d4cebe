import type { AppContext, CompanyScope, MemberContext } from '../../context.ts';
import type { FileUsage } from '../../db/generated/schema.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { removeFilesJob } from '../../storage/storage.jobs.ts';
import {
  deleteFileRow,
  deleteUnclaimedFileRows,
  updateUnclaimedFile,
  type UnclaimedFileFilter,
} from './files.queries.ts';
import type { UploadedFile } from './files.schemas.ts';

/** Returns the file's key in `FileStorage`. */
export function getFileKey(companyId: string, fileRef: string): string {
  return `${companyId}/${fileRef}`;
}

/** Returns `file`, or throws `file_not_found`, on which the app uploads its copy again. */
export function requireFile<File>(file: File | undefined, fileRef: string): File {
  if (file === undefined) {
    throw new ApiError('file_not_found', `fileRef ${fileRef} is not available to the caller`);
  }
  return file;
}

/** Claims an upload for a record. Only its uploader can, and only once. */
export async function claimFile(
  transaction: MemberContext,
  fileRef: string,
  usage: FileUsage,
): Promise<UploadedFile> {
  return requireFile(await updateUnclaimedFile(transaction, fileRef, { usage }), fileRef);
}

/** Deletes the file's row, and its bytes once `transaction` has committed. */
export async function deleteFile(transaction: CompanyScope, fileRef: string): Promise<void> {
  await deleteFileRow(transaction, fileRef);
  await enqueueJob(transaction, removeFilesJob, {
    keys: [getFileKey(transaction.companyId, fileRef)],
  });
}

export function deleteUnclaimedFiles(
  context: AppContext,
  filter: UnclaimedFileFilter,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const files = await deleteUnclaimedFileRows(transaction.db, filter);
    const keys = files.map(file => getFileKey(file.companyId, file.id));
    await enqueueJob(transaction, removeFilesJob, { keys });
  });
}
