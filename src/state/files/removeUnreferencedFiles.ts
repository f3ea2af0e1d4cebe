import type { FileStorage } from '../../services/files';
import { getDownloadsPath, getStoragePath, type StorageOwner } from '../persistence/storagePaths';
import type { AppStore } from '../store';
import { removeFiles } from './removeFiles';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Captures the uuid of a stored file or a thumbnail. A running download (`.part`) has no match. */
const FILE_NAME_PATTERN = /^(.{36})(?:-thumbnail)?\.(?!part$)/;

/** Removes each file in `directory` whose uuid occurs nowhere in the result of `getReferences`. */
async function removeUnreferencedFiles(
  fileStorage: FileStorage,
  directory: string,
  getReferences: () => unknown,
): Promise<void> {
  const names = await fileStorage.listNames(directory).catch(() => []);
  if (names.length === 0) {
    return;
  }
  const referencedIds = new Set(JSON.stringify(getReferences()).match(UUID_PATTERN));
  const unreferencedNames = names.filter(name => {
    const id = FILE_NAME_PATTERN.exec(name)?.[1];
    return id !== undefined && !referencedIds.has(id);
  });
  await removeFiles(
    fileStorage,
    unreferencedNames.map(name => `${directory}/${name}`),
  );
}

/**
 * Removes the files that no queued write or draft refers to, as after a crash or an abandoned
 * correction. It must end before a form opens, because a form holds files that are in neither.
 */
export async function removeUnreferencedUploads(
  fileStorage: FileStorage,
  owner: StorageOwner,
  store: AppStore,
): Promise<void> {
  const { queue, drafts } = store.getState();
  // An unreadable write may refer to any file.
  if (queue.unreadableCount > 0) {
    return;
  }
  for (const area of ['queue', 'drafts'] as const) {
    await removeUnreferencedFiles(fileStorage, getStoragePath(owner, area), () => [queue, drafts]);
  }
}

/** Removes the downloads that no cached document or submission refers to. */
export function removeUnreferencedDownloads(
  fileStorage: FileStorage,
  owner: StorageOwner,
  store: AppStore,
): Promise<void> {
  return removeUnreferencedFiles(fileStorage, getDownloadsPath(owner), () =>
    Object.values(store.getState().api.queries).map(entry => entry?.data),
  );
}
