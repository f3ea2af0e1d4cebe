import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import type { Page } from './definePagedQuery';
import { convertToFailure, isRejection, type Failure } from './failure';

/** What a screen needs to show a skeleton, an error or its data. */
export interface LoadState {
  /** Whether there is data to show, cached or fresh. */
  isLoaded: boolean;
  failure?: Failure;
  /** Resolves with the failure, if the refresh had one. */
  refresh(): Promise<Failure | undefined>;
  /** Whether the rows are those of the previous search. */
  isStale?: boolean;
  isLoadingMore?: boolean;
  /** Set while the list has further pages. */
  loadMore?(): void;
}

/** The state of data that exists only on the phone. */
export const LOCAL_STATE: LoadState = { isLoaded: true, refresh: async () => undefined };

/** Refreshes `states` together, and resolves with the first failure. */
export async function refreshStates(states: LoadState[]): Promise<Failure | undefined> {
  const failures = await Promise.all(states.map(state => state.refresh()));
  return failures.find(Boolean);
}

interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<{ error?: unknown }>;
}

interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

function getFailure({ error }: { error?: unknown }): Failure | undefined {
  return error ? convertToFailure(error) : undefined;
}

/** Reads a query hook's result. Cached data is withheld once the server has rejected it. */
export function getQueryState<Data>(query: QueryResult<Data>): LoadState & { data?: Data } {
  const failure = getFailure(query);
  const data = failure && isRejection(failure) ? undefined : query.currentData;
  return {
    data,
    isLoaded: data !== undefined,
    failure: query.isFetching ? undefined : failure,
    refresh: async () => getFailure(await query.refetch()),
  };
}

/** Reads the result of a `use…PagesInfiniteQuery` hook as one list. */
export function usePagedList<Item>(query: PagedQueryResult<Item>): LoadState & { items: Item[] } {
  const { data, ...state } = getQueryState(query);
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
  return {
    ...state,
    items,
    isLoadingMore: query.hasNextPage && query.isFetching,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

/**
 * Like `usePagedList`, but keeps the previous rows while a new search is in flight. `filter` stands
 * for the query's other arguments: rows that were loaded with another one are not kept.
 */
export function useSearchedList<Item>(
  query: PagedQueryResult<Item>,
  filter: unknown,
): LoadState & { items: Item[] } {
  const [loadedFilter, setLoadedFilter] = useState(filter);
  const isFilterLoaded = isEqual(filter, loadedFilter);
  if (query.currentData && !isFilterLoaded) {
    setLoadedFilter(filter);
  }
  const hasPreviousRows = isFilterLoaded && !!query.data?.pages[0]?.items.length;
  const isStale = query.isFetching && !query.currentData && hasPreviousRows;
  return { ...usePagedList(isStale ? { ...query, currentData: query.data } : query), isStale };
}
