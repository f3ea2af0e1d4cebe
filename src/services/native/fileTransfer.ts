import mapKeys from 'lodash/mapKeys';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { rethrowAsStorageError } from '../failure';
import { isSuccessResponse, type FileTransfer, type TransferOptions } from '../http/transport';
import { resolveStoragePath } from './fileStorage';
import { convertUriToPath, removeIfPresent } from './fileSystem';

/** The caller's signal ends a stalled transfer. blob-util's default of 60 s must not come first. */
const TRANSFER_CONFIG = { timeout: 60 * 60_000 };

async function awaitResponse(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  { signal, onProgress }: TransferOptions,
) {
  let reportedBytes = 0;
  void task[progressEvent]((byteCount, totalBytes) => {
    reportedBytes = Math.max(reportedBytes, byteCount);
    onProgress(totalBytes > 0 ? byteCount / totalBytes : 0);
  });
  // `cancel` ends the native request and rejects `task`, but leaves the bytes written so far.
  signal.addEventListener('abort', () => void task.cancel());
  const body = await task;
  const { status, headers: rawHeaders } = body.info();
  // Header names keep the case in which they were sent, which HTTP/2 lowers.
  const headers: Record<string, string> = mapKeys(rawHeaders, (_value, name) => name.toLowerCase());
  return {
    body,
    headers,
    reportedBytes,
    response: { status, requestId: headers['x-request-id'] ?? null },
  };
}

/** On iOS, blob-util reports success although a full disk has cut the file short. */
async function requireWholeFile(
  absolutePath: string,
  headers: Record<string, string>,
  reportedBytes: number,
) {
  const expectedSize = headers['content-encoding'] ? undefined : headers['content-length'];
  const { size } = await BlobUtil.fs.stat(absolutePath);
  // A streamed export has no length, so the bytes that the transfer reported are its lower bound.
  if (expectedSize === undefined ? size < reportedBytes : size !== Number(expectedSize)) {
    throw new Error(`stored ${size} of ${expectedSize ?? reportedBytes} bytes`);
  }
}

export const nativeFileTransfer: FileTransfer = {
  async upload({ file, ...options }) {
    const parts = [
      // blob-util writes `filename` into the part's header unescaped, and the server ignores it.
      {
        name: 'file',
        filename: 'upload',
        type: file.mimeType,
        data: BlobUtil.wrap(convertUriToPath(file.uri)),
      },
    ];
    const task = BlobUtil.config(TRANSFER_CONFIG).fetch(
      'POST',
      options.url,
      options.headers,
      parts,
    );
    const { body, response } = await awaitResponse(task, 'uploadProgress', options);
    return { ...response, text: await body.text() };
  },

  async download({ path, ...options }) {
    // blob-util writes any body to the file, also an error and the start of an interrupted one.
    const temporaryPath = resolveStoragePath(path.replace(/[^/]+$/, `${generateUuid()}.part`));
    try {
      const task = BlobUtil.config({ ...TRANSFER_CONFIG, path: temporaryPath }).fetch(
        'GET',
        options.url,
        options.headers,
      );
      const { body, headers, reportedBytes, response } = await awaitResponse(
        task,
        'progress',
        options,
      );
      if (!isSuccessResponse(response)) {
        return { ...response, text: await body.text() };
      }
      await requireWholeFile(temporaryPath, headers, reportedBytes)
        .then(() => removeIfPresent(resolveStoragePath(path)))
        .then(() => BlobUtil.fs.mv(temporaryPath, resolveStoragePath(path)))
        .catch(rethrowAsStorageError);
      return { ...response, text: '' };
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },
};
