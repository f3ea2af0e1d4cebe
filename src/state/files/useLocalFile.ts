import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/services';
import { convertToFailure, type Failure } from '../api/failure';
import type { LoadState } from '../api/loadState';
import { useIsOnline, useWorkspace } from '../hooks';
import { getDownloadsPath, type StorageOwner } from '../persistence/storagePaths';
import { getFileExtension } from './fileTypes';
import { getLocalUri, type FileLocation } from './getLocalUri';

/** A file on the server, a `StoredFile`, or a `LocalFile` that was just picked. */
export type FileSource = { mimeType: string } & (
  { fileRef: string } | { path: string } | { uri: string }
);

type FileVariant = 'original' | 'thumbnail';

export interface LocalFileState extends LoadState {
  uri?: string;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
}

interface LoadResult {
  uri?: string;
  failure?: Failure;
  progress?: number;
}

function locateFile(
  owner: StorageOwner,
  source: FileSource | undefined,
  variant: FileVariant,
): Partial<FileLocation> & { uri?: string } {
  if (!source || !('fileRef' in source)) {
    return source ?? {};
  }
  const path = `${getDownloadsPath(owner)}/${source.fileRef}`;
  const url = `/archive/files/${source.fileRef}`;
  return variant === 'thumbnail'
    ? { path: `${path}-thumbnail.jpg`, url: `${url}/thumbnail` }
    : { path: `${path}.${getFileExtension(source.mimeType)}`, url };
}

/**
 * Gives `source` a URI on this phone. A file on the server is downloaded once into the cache
 * directory, and a failed download is tried again when the connection returns.
 */
export function useLocalFile(
  source: FileSource | undefined,
  variant: FileVariant = 'original',
): LocalFileState {
  const { fileStorage } = useServices();
  const { api, scope } = useWorkspace();
  const isOnline = useIsOnline();
  const { path, url, uri: pickedUri } = locateFile(scope, source, variant);
  // A list recycles its rows, so a result may arrive after the row has moved on to another file.
  const [resultsByPath, setResultsByPath] = useState<Record<string, LoadResult>>({});

  const loadFile = useCallback(async () => {
    if (!path) {
      return undefined;
    }
    const updateResult = (change: LoadResult) =>
      setResultsByPath(results => ({ ...results, [path]: { ...results[path], ...change } }));
    updateResult({ failure: undefined, progress: 0 });
    try {
      updateResult({
        uri: await getLocalUri({ api, fileStorage }, { path, url }, progress =>
          updateResult({ progress }),
        ),
      });
      return undefined;
    } catch (error) {
      const failure = convertToFailure(error);
      updateResult({ failure });
      return failure;
    }
  }, [api, fileStorage, path, url]);

  useEffect(() => {
    void loadFile();
  }, [loadFile, isOnline]);

  const { uri = pickedUri, failure, progress = 0 } = resultsByPath[path ?? ''] ?? {};
  return { uri, isLoaded: uri !== undefined, failure, progress, refresh: loadFile };
}
