import noop from 'lodash/noop';
import { useEffect } from 'react';
import { v4 as generateUuid } from 'uuid';
import { rethrowAsStorageError } from '../../../services/failure';
import type { LocalFile } from '../../../services/files';
import { useServices } from '../../../services/services';
import { requireUri } from '../../../state/files/requireUri';
import { useWorkspace } from '../../../state/hooks';
import { getStoragePath } from '../../../state/persistence/storagePaths';

/**
 * Returns a function that copies a picked file, so that the import sends the bytes that were
 * previewed even if the original changes. The copies are removed when the caller unmounts.
 */
export function useFileCopies(): (file: LocalFile) => Promise<LocalFile> {
  const { fileStorage } = useServices();
  const directory = `${getStoragePath(useWorkspace().scope, 'cache')}/imports`;

  // After a failure, the next removal or signing out takes the copies.
  useEffect(() => () => void fileStorage.remove(directory).catch(noop), [fileStorage, directory]);

  return async file => {
    const path = `${directory}/${generateUuid()}`;
    await fileStorage.copyFile(file.uri, path).catch(rethrowAsStorageError);
    return { ...file, uri: await requireUri(fileStorage, path) };
  };
}
