import type { FileStorage } from '../../services/files';

/** A file that cannot be removed now is removed when the workspace next opens. */
export async function removeFiles(fileStorage: FileStorage, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStorage.remove(path)));
}
