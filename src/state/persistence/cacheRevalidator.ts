import sortBy from 'lodash/sortBy';
import throttle from 'lodash/throttle';
import type { FileStorage } from '../../services/files';
import { convertToFailure, isRejection } from '../api/failure';
import { pagedApi } from '../api/generated/pagedEndpoints';
import { removeUnreferencedDownloads } from '../files/removeUnreferencedFiles';
import type { AppStore } from '../store';
import type { QueryEntry } from './cachedQueries';
import type { StorageOwner } from './storagePaths';

const REVALIDATION_DELAY_MS = 30_000;

interface CacheRevalidator {
  schedule(): void;
  stop(): void;
}

/**
 * An event does not say which record the member may no longer see, and RTK Query refetches only what
 * a screen shows. This refetches the matching cached queries, then removes the orphaned downloads.
 */
export function createCacheRevalidator(
  fileStorage: FileStorage,
  owner: StorageOwner,
  store: AppStore,
  needsRevalidation: (entry: QueryEntry) => boolean,
): CacheRevalidator {
  let isStopped = false;

  async function revalidateQueries() {
    const entries = Object.values(store.getState().api.queries).filter(needsRevalidation);
    // Oldest first, which preserves the order in which entries are evicted.
    for (const entry of sortBy(entries, 'fulfilledTimeStamp')) {
      // The endpoints differ only in the type of their arguments.
      const endpoint = pagedApi.endpoints[entry?.endpointName as 'listDocumentsPages'];
      const { error } = await store.dispatch(
        endpoint.initiate(entry?.originalArgs as never, { subscribe: false, forceRefetch: true }),
      );
      if (isStopped) {
        return;
      }
      if (error && !isRejection(convertToFailure(error))) {
        break;
      }
    }
    await removeUnreferencedDownloads(fileStorage, owner, store);
  }

  const schedule = throttle(() => void revalidateQueries(), REVALIDATION_DELAY_MS, {
    leading: false,
  });
  return {
    schedule,
    stop() {
      isStopped = true;
      schedule.cancel();
    },
  };
}
