import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from '../files';
import { convertPathToUri, copyToPath, removeIfPresent } from './fileSystem';

/** Replaces what file systems refuse, and shortens a name that could exceed their 255 bytes. */
function sanitizeFileName(name: string): string {
  return name.replace(/^\.|[/\\:*?"<>|]/g, '_').replace(/^(.{52}).{2,}(.{10})$/u, '$1…$2');
}

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ uri, name, mimeType }) {
    // The receiving app sees the name on disk, and on Android the library's FileProvider serves
    // only the cache directory. The copy stays until the next share, because it is read later.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/shared`;
    const path = `${directory}/${sanitizeFileName(name)}`;
    await removeIfPresent(directory);
    await copyToPath(uri, path);
    await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },
};
