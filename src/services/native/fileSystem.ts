import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** blob-util reads plain paths and Android's `content://` URIs, but decodes no `file://` URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** Android's `unlink` fails on a missing path. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) {
    await BlobUtil.fs.unlink(absolutePath);
  }
}

export async function copyToPath(sourceUri: string, absolutePath: string): Promise<void> {
  // `mkdir` fails if the directory exists. If it failed for another reason, so does `cp`.
  await BlobUtil.fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/'))).catch(() => {});
  // iOS does not overwrite.
  await removeIfPresent(absolutePath);
  await BlobUtil.fs.cp(convertUriToPath(sourceUri), absolutePath);
}
