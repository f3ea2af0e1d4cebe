import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../files';
import { convertPathToUri, copyToPath, removeIfPresent } from './fileSystem';
import { removeTemporaryFiles } from './temporaryFiles';

/** The system never purges this directory, and both native projects keep it out of backups. */
export function resolveStoragePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/storage/${path}`;
}

export const nativeFileStorage: FileStorage = {
  copyFile: (sourceUri, path) => copyToPath(sourceUri, resolveStoragePath(path)),
  async getUri(path) {
    const absolutePath = resolveStoragePath(path);
    return (await BlobUtil.fs.exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },
  async listNames(directory) {
    const absolutePath = resolveStoragePath(directory);
    return (await BlobUtil.fs.exists(absolutePath)) ? BlobUtil.fs.ls(absolutePath) : [];
  },
  remove: path => removeIfPresent(resolveStoragePath(path)),
  removeTemporaryFiles,
};
