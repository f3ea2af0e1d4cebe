import { ApiError } from '../../server/src/http/apiError.ts';
import type { Api, ApiOptions, ApiRequest } from '../../src/services/api';
import { createClientError, FailureError } from '../../src/services/failure';
import { copyAsJson, type FakeBackend } from './fakeBackend';
import type { FakeFile } from './fakeTypes';
import { matchOperation } from './matchOperation';

/** How the fake reads an uploaded file and stores a downloaded one. */
export interface FakeFileAccess {
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

export function createFakeApi(
  backend: FakeBackend,
  files: FakeFileAccess,
  options: ApiOptions,
): Api {
  async function callBackend(request: ApiRequest, file?: FakeFile): Promise<unknown> {
    // A real response never arrives in the caller's own tick.
    await Promise.resolve();
    try {
      const { operationId, args } = matchOperation(request);
      return backend.call(options, operationId, args, file);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.code === 'unauthenticated') {
        options.onSessionExpired();
      }
      throw new FailureError({
        ...error.details,
        code: error.code,
        status: error.status,
        message: error.message,
      });
    }
  }

  return {
    request: async request => copyAsJson(await callBackend(request)) as never,
    async upload({ file, ...request }) {
      const uploadedFile = { ...file, bytes: await files.readBytes(file.uri) };
      request.onProgress?.(1);
      return copyAsJson(await callBackend({ ...request, method: 'POST' }, uploadedFile)) as never;
    },
    async download(request) {
      const file = (await callBackend(request)) as FakeFile;
      if (request.signal?.aborted) {
        throw createClientError('network_error', `download of ${request.url} was cancelled`);
      }
      await files.writeBytes(request.path, file.bytes);
    },
    subscribe(listener) {
      const subscription = { ...options, listener };
      backend.subscriptions.add(subscription);
      listener.onConnect();
      return () => backend.subscriptions.delete(subscription);
    },
  };
}
