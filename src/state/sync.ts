import debounce from 'lodash/debounce';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { addTagTypes, generatedApi, type StockItem, type Task } from './api/generated/endpoints';
import { isCachedDocumentQuery } from './persistence/cachedQueries';
import { createCacheRevalidator } from './persistence/cacheRevalidator';
import { hasHiddenSubmission } from './persistence/hiddenSubmissions';
import { connectivityChanged } from './slices/networkSlice';
import type { AppThunk } from './store';
import { stockItemSet } from './workingSet/stockItems';
import { taskSet } from './workingSet/tasks';
import { WORKING_SET } from './workingSet/workingSet';
import type { Workspace } from './workspace';

/** How long a refresh waits for the socket, whose connection would cause a second one. */
const SOCKET_WAIT_MS = 1000;

type Tag = (typeof addTagTypes)[number];

type RealtimeEvent =
  | { name: 'stock.changed'; payload: StockItem }
  | { name: 'task.created' | 'task.updated'; payload: Task }
  | { name: 'refetch'; payload: { tag: Tag } };

/**
 * Keeps a workspace current: it applies live events, and sends the queue and refetches at start,
 * on reconnect and on return to the foreground. Returns a function that stops it.
 */
export function startSync(
  { scope, store, api, queue, refreshUser }: Omit<Workspace, 'close'>,
  { networkStatus, fileStorage }: Services,
): () => void {
  const isMember = scope.role !== null;
  const documentRevalidator = createCacheRevalidator(
    fileStorage,
    scope,
    store,
    isCachedDocumentQuery,
  );
  const submissionRevalidator = createCacheRevalidator(fileStorage, scope, store, entry =>
    hasHiddenSubmission(entry, scope, store.getState()),
  );

  function refetchTags(tags: readonly Tag[]) {
    store.dispatch(generatedApi.util.invalidateTags([...tags]));
    for (const recordSet of WORKING_SET.filter(({ tag }) => tags.includes(tag as Tag))) {
      const refresh: AppThunk<unknown> = recordSet.refresh();
      store.dispatch(refresh);
    }
    if (tags.includes('Archive')) {
      documentRevalidator.schedule();
    }
    if (tags.includes('Forms')) {
      submissionRevalidator.schedule();
    }
  }

  function refreshUserInBackground() {
    // After a failure the stored user stays in use until the next refresh.
    refreshUser().catch(() => {});
  }

  const scheduleRefresh = debounce(() => refetchTags(addTagTypes), SOCKET_WAIT_MS);

  function synchronize() {
    if (scope.userId) {
      refreshUserInBackground();
    }
    if (isMember) {
      queue.flush();
      scheduleRefresh();
    }
  }

  function applyEvent(event: RealtimeEvent) {
    if (event.name === 'stock.changed') {
      store.dispatch(stockItemSet.receive([event.payload]));
    } else if (event.name === 'task.created' || event.name === 'task.updated') {
      store.dispatch(taskSet.receive([event.payload]));
    } else if (event.name === 'refetch') {
      refetchTags([event.payload.tag]);
      if (event.payload.tag === 'Company') {
        refreshUserInBackground();
      }
    }
  }

  const unsubscribeNetwork = networkStatus.subscribe(isOnline => {
    const isReconnected = isOnline && !store.getState().network.isOnline;
    store.dispatch(connectivityChanged(isOnline));
    if (isReconnected) {
      synchronize();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      synchronize();
    }
  });
  synchronize();
  const unsubscribeEvents = isMember
    ? api.subscribe({
        onEvent: (name, payload) => applyEvent({ name, payload } as RealtimeEvent),
        onAccessChange: refreshUserInBackground,
        onConnect: () => {
          synchronize();
          scheduleRefresh.flush();
        },
      })
    : undefined;

  return () => {
    scheduleRefresh.cancel();
    documentRevalidator.stop();
    submissionRevalidator.stop();
    unsubscribeNetwork();
    unsubscribeEvents?.();
    appStateSubscription.remove();
  };
}
