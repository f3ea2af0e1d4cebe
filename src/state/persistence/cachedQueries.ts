import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { baseApi } from '../api/baseApi';
import { convertToFailure, isRejection } from '../api/failure';

type ApiState = ReturnType<typeof baseApi.reducer>;
type QueryEntry = ApiState['queries'][string];

const MAX_STORED_QUERY_COUNT = 200;

/** Search results, and data that the server has since refused, are not kept for offline use. */
function isKeptOffline(entry: QueryEntry): boolean {
  const args = (entry?.originalArgs ?? {}) as { search?: string; query?: string };
  const isRefused = entry?.error !== undefined && isRejection(convertToFailure(entry.error));
  return entry?.data !== undefined && !args.search && !args.query && !isRefused;
}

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
  const entries = Object.entries(queries)
    .filter(([, entry]) => isKeptOffline(entry))
    .sort(
      ([, left], [, right]) => (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0),
    )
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
