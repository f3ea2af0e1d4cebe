import Share from 'react-native-share';
import type { Sharing } from '../files';
import { convertPathToUri, copyToPath, removeIfPresent } from './fileSystem';
import { getShareDirectory } from './temporaryFiles';

/** Replaces reserved characters, and shortens a name that could exceed the limit of 255 bytes. */
function sanitizeFileName(name: string): string {
  return name.replace(/^\.|[/\\:*?"<>|]/g, '_').replace(/^(.{52}).{2,}(.{10})$/u, '$1…$2');
}

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ uri, name, mimeType }) {
    // The receiving app sees the name on disk. It reads the copy later, so that stays for now.
    const directory = getShareDirectory();
    const path = `${directory}/${sanitizeFileName(name)}`;
    await removeIfPresent(directory);
    await copyToPath(uri, path);
    await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },
};
