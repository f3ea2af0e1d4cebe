import { AppState } from 'react-native';
import type { Services } from '../../services/services';
import { throttleInForeground } from '../../utils/throttleInForeground';
import type { AppStore, RootState } from '../store';
import type { WorkspaceScope } from '../workspace';
import { WORKING_SET } from '../workingSet/workingSet';
import { buildStoredApiState } from './cachedQueries';
import { cacheRestored } from './cacheRestored';
import { readChunkedValue, writeChunkedValue } from './chunkedValue';
import { FORMAT_VERSION, getStoragePath, removeStoredData } from './storagePaths';

const SAVE_INTERVAL_MS = 1000;

interface CacheSection {
  name: string;
  /** The section is saved when this value changes. */
  select(state: RootState): unknown;
  buildStoredValue(state: RootState): unknown;
}

const SECTIONS: CacheSection[] = [
  {
    name: 'api',
    select: state => state.api.queries,
    buildStoredValue: state => buildStoredApiState(state.api.queries),
  },
  ...WORKING_SET.map(({ name }): CacheSection => ({
    name,
    select: state => state[name].isLoaded && state[name].records,
    buildStoredValue: state => state[name].records,
  })),
];

export function buildCacheHeader(role: WorkspaceScope['role']): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, role });
}

/** Loads the stored cache into `store`. A cache of another role or format version is removed. */
export async function restoreCache(
  services: Services,
  scope: WorkspaceScope,
  store: AppStore,
): Promise<void> {
  const storage = services.keyValueStorage;
  const path = getStoragePath(scope, 'cache');
  const header = buildCacheHeader(scope.role);
  if ((await storage.getItem(`${path}/header`)) !== header) {
    await removeStoredData(services, path);
    await storage.setItem(`${path}/header`, header);
    return;
  }
  const sections = await Promise.all(
    SECTIONS.map(async ({ name }) => {
      // A missing or unreadable section is fetched again.
      const value = await readChunkedValue(storage, `${path}/${name}`).catch(() => undefined);
      return [name, value] as const;
    }),
  );
  store.dispatch(cacheRestored(Object.fromEntries(sections)));
}

/** Saves the cache as it changes. The returned function stops that, after a last save. */
export function persistCache(
  { keyValueStorage }: Services,
  scope: WorkspaceScope,
  store: AppStore,
): () => Promise<void> {
  const path = getStoragePath(scope, 'cache');
  let savedState = store.getState();
  let lastSave = Promise.resolve();

  async function saveChangedSections() {
    const state = store.getState();
    try {
      for (const section of SECTIONS.filter(({ select }) => select(state) !== select(savedState))) {
        await writeChunkedValue(
          keyValueStorage,
          `${path}/${section.name}`,
          section.buildStoredValue(state),
        );
      }
      savedState = state;
    } catch {
      // The server holds this data, and the next change saves the same sections again.
    }
  }

  const scheduleSave = throttleInForeground(
    () => {
      lastSave = lastSave.then(saveChangedSections);
    },
    SAVE_INTERVAL_MS,
    { leading: false },
  );
  const unsubscribe = store.subscribe(scheduleSave);
  const appStateSubscription = AppState.addEventListener('change', () => scheduleSave.flush());

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    scheduleSave.flush();
    return lastSave;
  };
}
