import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus, type QueryCacheKey } from '@reduxjs/toolkit/query';
import difference from 'lodash/difference';
import { baseApi } from '../api/baseApi';
import { convertToFailure, isRejection } from '../api/failure';

type ApiState = ReturnType<typeof baseApi.reducer>;
export type QueryEntry = ApiState['queries'][string];

const MAX_STORED_QUERY_COUNT = 200;

/** Each of these costs a request whenever the cached documents are revalidated. */
const MAX_STORED_DOCUMENT_QUERY_COUNT = 50;
const DOCUMENT_ENDPOINT_NAMES = [
  'getDocument',
  'listAttachmentsPages',
  'listDocumentsPages',
  'listFolders',
  'listTags',
];

/** Search results are not kept for offline use. */
function isKeptOffline(entry: QueryEntry): boolean {
  const args = (entry?.originalArgs ?? {}) as { search?: string; query?: string };
  return entry?.data !== undefined && !args.search && !args.query;
}

export function isCachedDocumentQuery(entry: QueryEntry): boolean {
  return isKeptOffline(entry) && DOCUMENT_ENDPOINT_NAMES.includes(entry?.endpointName ?? '');
}

/** RTK Query keeps an entry's data through any failure. This drops what the server has rejected. */
export const dropRejectedData: Middleware = store => next => action => {
  const result = next(action);
  if (isRejectedWithValue(action) && isRejection(convertToFailure(action.payload))) {
    const { queryCacheKey } = action.meta.arg as { queryCacheKey?: QueryCacheKey };
    if (queryCacheKey) {
      store.dispatch(
        baseApi.internalActions.queryResultPatched({
          queryCacheKey,
          patches: [{ op: 'replace', path: [], value: undefined }],
        }),
      );
    }
  }
  return result;
};

/**
 * RTK Query drops an entry that no screen shows once it is invalidated or unused. This keeps it for
 * offline use; it is refetched when a screen next shows it.
 */
export const keepOfflineQueries: Middleware<object, { api: ApiState }> =
  store => next => action => {
    const isRemoval = baseApi.internalActions.removeQueryResult.match(action);
    if (isRemoval && isKeptOffline(store.getState().api.queries[action.payload.queryCacheKey])) {
      return action;
    }
    return next(action);
  };

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Builds the state that RTK Query is rehydrated from: first pages of the most recent queries. */
export function buildStoredApiState(queries: ApiState['queries']): object {
  const keptEntries = Object.entries(queries)
    .filter(([, entry]) => isKeptOffline(entry))
    .sort(
      ([, left], [, right]) => (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0),
    );
  const excessEntries = keptEntries
    .filter(([, entry]) => isCachedDocumentQuery(entry))
    .slice(MAX_STORED_DOCUMENT_QUERY_COUNT);
  const entries = difference(keptEntries, excessEntries)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map(([key, entry]) => [
      key,
      {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
        data: keepFirstPage(entry?.data),
      },
    ]);
  return { queries: Object.fromEntries(entries), mutations: {}, provided: { tags: {}, keys: {} } };
}
