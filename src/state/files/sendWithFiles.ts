import sumBy from 'lodash/sumBy';
import { FailureError } from '../../services/failure';
import { convertToFailure } from '../api/failure';
import type { CombinePagesInput, UploadedFile } from '../api/generated/endpoints';
import type { SendContext } from '../offlineQueue/queuedWrite';
import type { StoredFile } from './useFileIntake';

/** Progress counts the bytes handed to the system, whose buffer drains unseen on a slow link. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/** The part of a queued write's payload that `sendWithFiles` reads and saves. */
export interface FilesPayload {
  files: StoredFile[];
  /** Makes the files, which must be JPEGs, the pages of one PDF. */
  combinesPages?: boolean;
  /** Finished uploads. A replay must repeat their fileRefs, or the server sees an id conflict. */
  fileRefsByPath?: Record<string, string>;
}

/** The `getFilePaths` of a handler that uses `sendWithFiles`. */
export function getPayloadFilePaths({ files }: FilesPayload): string[] {
  return files.map(file => file.path);
}

async function resolveFileRefs<Payload extends FilesPayload>(
  payload: Payload,
  { api, fileStorage, reportProgress, savePayload }: SendContext<Payload>,
): Promise<string[]> {
  const totalBytes = Math.max(
    1,
    sumBy(payload.files, file => file.sizeBytes),
  );
  let { fileRefsByPath = {} } = payload;

  async function createOnce(path: string, createFile: () => Promise<UploadedFile>) {
    const savedFileRef = fileRefsByPath[path];
    if (savedFileRef) {
      return savedFileRef;
    }
    const { fileRef } = await createFile();
    fileRefsByPath = { ...fileRefsByPath, [path]: fileRef };
    await savePayload({ ...payload, fileRefsByPath });
    return fileRef;
  }

  async function uploadFile({ path, name, mimeType, sizeBytes }: StoredFile, sentBytes: number) {
    const uri = await fileStorage.getUri(path);
    if (!uri) {
      throw new FailureError({
        code: 'file_not_found',
        status: 404,
        message: `no file at path ${path}`,
      });
    }
    return api.upload<UploadedFile>({
      url: '/archive/uploads',
      file: { uri, name, mimeType },
      idleTimeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
      onProgress: fraction => reportProgress((sentBytes + fraction * sizeBytes) / totalBytes),
    });
  }

  async function uploadFiles() {
    const fileRefs: string[] = [];
    let sentBytes = 0;
    for (const file of payload.files) {
      fileRefs.push(await createOnce(file.path, () => uploadFile(file, sentBytes)));
      sentBytes += file.sizeBytes;
    }
    return fileRefs;
  }

  async function combinePages() {
    const body: CombinePagesInput = { fileRefs: await uploadFiles() };
    return api.request<UploadedFile>({ url: '/archive/uploads/combine', method: 'POST', body });
  }

  return payload.combinesPages
    ? [await createOnce(getPayloadFilePaths(payload).join('+'), combinePages)]
    : uploadFiles();
}

/**
 * Uploads the files of a queued write that are not on the server yet, then calls `sendRecord` with
 * their fileRefs, in order. If the server has since removed an upload, it uploads them again.
 */
export async function sendWithFiles<Payload extends FilesPayload, Result>(
  payload: Payload,
  context: SendContext<Payload>,
  sendRecord: (fileRefs: string[]) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRecord(await resolveFileRefs(payload, context));
  } catch (error) {
    if (convertToFailure(error).code !== 'file_not_found' || !payload.fileRefsByPath) {
      throw error;
    }
    return sendRecord(await resolveFileRefs({ ...payload, fileRefsByPath: {} }, context));
  }
}
