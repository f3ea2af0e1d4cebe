import type { Api } from '../../services/api';
import type { FileStorage } from '../../services/files';
import { requireUri } from './requireUri';

/** Where a file is kept in `FileStorage`, and where it is downloaded from if it is not there. */
export interface FileLocation {
  path: string;
  url?: string;
}

type ProgressListener = (fraction: number) => void;

/** Views of the same file share one download. */
const downloadsByPath = new Map<string, { result: Promise<void>; listeners: ProgressListener[] }>();

function downloadOnce(
  api: Api,
  { url, path }: Required<FileLocation>,
  listener: ProgressListener,
): Promise<void> {
  let download = downloadsByPath.get(path);
  if (!download) {
    const listeners: ProgressListener[] = [];
    const onProgress = (fraction: number) => listeners.forEach(notify => notify(fraction));
    const result = api
      .download({ url, path, onProgress })
      .finally(() => downloadsByPath.delete(path));
    download = { result, listeners };
    downloadsByPath.set(path, download);
  }
  download.listeners.push(listener);
  return download.result;
}

export async function getLocalUri(
  { api, fileStorage }: { api: Api; fileStorage: FileStorage },
  { path, url }: FileLocation,
  onProgress: ProgressListener,
): Promise<string> {
  const storedUri = await fileStorage.getUri(path);
  if (storedUri) {
    return storedUri;
  }
  if (url) {
    await downloadOnce(api, { url, path }, onProgress);
  }
  return requireUri(fileStorage, path);
}
