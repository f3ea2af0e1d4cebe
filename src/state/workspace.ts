import { persistStore, type Persistor } from 'redux-persist';
import type { Api } from '../services/api';
import type { Services } from '../services/services';
import type { Role, User } from './api/generated/endpoints';
import type { DeviceState, DeviceStore } from './deviceStore';
import { removeUnreferencedUploads } from './files/removeUnreferencedFiles';
import { openOfflineQueue, type OfflineQueue } from './offlineQueue/offlineQueue';
import { createQueueStorage } from './offlineQueue/queueStorage';
import { persistCache, restoreCache } from './persistence/cachePersistence';
import { getStoragePath, type StorageOwner } from './persistence/storagePaths';
import {
  selectEndedCompany,
  selectMembership,
  sessionExpired,
  userRefreshed,
} from './slices/sessionSlice';
import { createStore, type AppStore } from './store';
import { startSync } from './sync';

export interface WorkspaceScope extends StorageOwner {
  /** Null when signed out, without a company, and after the membership has ended. */
  role: Role | null;
}

/** The store, queue and `Api` of one user in one company. Nothing in it outlives its scope. */
export interface Workspace {
  scope: WorkspaceScope;
  store: AppStore;
  api: Api;
  queue: OfflineQueue;
  /** Fetches the user and their memberships, and selects `companyId` if it is given. */
  refreshUser(companyId?: string): Promise<void>;
  /** Resolves once the workspace has made its last write to storage. */
  close(): Promise<void>;
}

/** An ended membership comes first, so that the user sees its unsent writes. */
export function selectWorkspaceScope(state: DeviceState): WorkspaceScope {
  const userId = state.session.user?.id ?? null;
  const endedCompany = selectEndedCompany(state);
  if (endedCompany) {
    return { userId, companyId: endedCompany.companyId, role: null };
  }
  const membership = selectMembership(state);
  return { userId, companyId: membership?.companyId ?? null, role: membership?.role ?? null };
}

function rehydrateDrafts(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the cache and the drafts and keeps them saved. The returned function stops that. */
async function startPersistence(services: Services, scope: WorkspaceScope, store: AppStore) {
  // Whatever cannot be restored is fetched again.
  await restoreCache(services, scope, store).catch(() => {});
  const draftsPersistor = await rehydrateDrafts(store);
  await removeUnreferencedUploads(services.fileStorage, scope, store);
  const stopCachePersistence = persistCache(services, scope, store);
  return async () => {
    draftsPersistor.pause();
    await Promise.all([draftsPersistor.flush(), stopCachePersistence()]);
  };
}

export async function openWorkspace(
  services: Services,
  deviceStore: DeviceStore,
  scope: WorkspaceScope,
): Promise<Workspace> {
  const { keyValueStorage, fileStorage } = services;
  let isClosed = false;
  const scopedApi = services.createApi({
    ...scope,
    onSessionExpired: () => {
      if (!isClosed) {
        deviceStore.dispatch(sessionExpired());
      }
    },
  });
  const api: Api = {
    ...scopedApi,
    async download(request) {
      await scopedApi.download(request);
      // A download can end after a sign-out has cleared the user's files.
      if (isClosed) {
        await fileStorage.remove(request.path);
      }
    },
  };
  const store = createStore(api, keyValueStorage, getStoragePath(scope, 'drafts'));
  const storage = createQueueStorage(keyValueStorage, getStoragePath(scope, 'queue'), store);
  const queue = await openOfflineQueue({ store, api, fileStorage, storage });
  const stopPersistence = scope.role ? await startPersistence(services, scope, store) : undefined;

  let refreshCount = 0;
  async function refreshUser(companyId?: string) {
    const refreshIndex = ++refreshCount;
    const user = await api.request<User>({ url: '/me' });
    // An overtaken response could lack a company that was joined since, and mark it as ended.
    if (!isClosed && (companyId || refreshIndex === refreshCount)) {
      deviceStore.dispatch(userRefreshed({ user, companyId }));
    }
  }

  const workspace = { scope, store, api, queue, refreshUser };
  const stopSync = startSync(workspace, services);
  return {
    ...workspace,
    async close() {
      isClosed = true;
      stopSync();
      queue.close();
      await stopPersistence?.();
    },
  };
}
