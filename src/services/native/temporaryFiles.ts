import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** On Android, react-native-share's FileProvider serves only the cache directory. */
export function getShareDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}

export async function removeTemporaryFiles(): Promise<void> {
  const { fs } = BlobUtil;
  // The cache's other directories belong to the system and to libraries that keep them open.
  const cacheFiles = (await fs.lstat(fs.dirs.CacheDir)).filter(entry => entry.type === 'file');
  // blob-util has no constant for the tmp directory of iOS, which is a sibling of Documents.
  const tmpEntries =
    Platform.OS === 'ios' ? await fs.lstat(fs.dirs.DocumentDir.replace(/[^/]+$/, 'tmp')) : [];
  const paths = [getShareDirectory(), ...[...cacheFiles, ...tmpEntries].map(entry => entry.path)];
  // The system can purge any of these meanwhile, and Android's `unlink` fails on a missing path.
  await Promise.allSettled(paths.map(path => fs.unlink(path)));
}
