import {
  isSuccessResponse,
  type FileTransfer,
  type TransferOptions,
} from '../../../src/services/http/transport';
import { readBlob, writeBlob } from './fileStorage';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest({ url, headers, signal, onProgress }: TransferOptions, body?: FormData) {
  return new Promise<{ status: number; requestId: string | null; blob: Blob }>(
    (resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(body ? 'POST' : 'GET', url);
      request.responseType = 'blob';
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      (body ? request.upload : request).onprogress = ({ loaded, total }) =>
        onProgress(total > 0 ? loaded / total : 0);
      request.onload = () =>
        resolve({
          status: request.status,
          requestId: request.getResponseHeader('X-Request-Id'),
          blob: request.response,
        });
      request.onerror = request.onabort = ({ type }) =>
        reject(new Error(`request to ${url} ended with ${type}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    },
  );
}

export const browserFileTransfer: FileTransfer = {
  async upload({ file, ...options }) {
    const body = new FormData();
    body.append('file', await readBlob(file.uri));
    const { blob, ...response } = await sendRequest(options, body);
    return { ...response, text: await blob.text() };
  },
  async download({ path, ...options }) {
    const { blob, ...response } = await sendRequest(options);
    if (!isSuccessResponse(response)) {
      return { ...response, text: await blob.text() };
    }
    await writeBlob(path, blob);
    return { ...response, text: '' };
  },
};
