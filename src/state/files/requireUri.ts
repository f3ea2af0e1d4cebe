import { createClientError } from '../../services/failure';
import type { FileStorage } from '../../services/files';

/** Returns the URI of the file at `path`, and rejects with a `storage_error` if there is none. */
export async function requireUri(fileStorage: FileStorage, path: string): Promise<string> {
  const uri = await fileStorage.getUri(path);
  if (uri === null) {
    throw createClientError('storage_error', `no file at path ${path}`);
  }
  return uri;
}
