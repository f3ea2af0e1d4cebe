import type { Services } from '../../services/services';
import type { KeyValueStorage } from '../../services/storage';

/** The version of every value that the app stores. */
export const FORMAT_VERSION = 1;

type StorageArea = 'cache' | 'queue' | 'drafts';

export interface StorageOwner {
  userId: string | null;
  companyId: string | null;
}

/** Returns the prefix of the keys, and the directory of the files, of one user in one company. */
export function getStoragePath({ userId, companyId }: StorageOwner, area?: StorageArea): string {
  return area ? `${userId}/${companyId}/${area}` : `${userId}/${companyId}`;
}

/** The directory of downloaded documents, photos and thumbnails. Each name starts with a fileRef. */
export function getDownloadsPath(owner: StorageOwner): string {
  return `${getStoragePath(owner, 'cache')}/files`;
}

export async function listKeys(storage: KeyValueStorage, path: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(`${path}/`));
}

/** Removes every key and file under `path`. */
export async function removeStoredData(
  { keyValueStorage, fileStorage }: Pick<Services, 'keyValueStorage' | 'fileStorage'>,
  path: string,
): Promise<void> {
  await keyValueStorage.removeMany(await listKeys(keyValueStorage, path));
  await fileStorage.remove(path);
}
