import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import type { baseApi } from './baseApi';
import type { Page } from './definePagedQuery';
import type { pagedApi } from './generated/pagedEndpoints';

type Endpoints = typeof pagedApi.endpoints;
type PagedEndpointName = Extract<keyof Endpoints, `list${string}Pages`>;
type PageItem<Name extends PagedEndpointName> =
  Endpoints[Name]['Types']['ResultType']['items'][number];

interface StateWithApi {
  api: ReturnType<typeof baseApi.reducer>;
}

/**
 * Returns a selector of the records in every cached page of `endpointName`, whatever its arguments.
 * Of a record that several queries hold, it keeps the copy that was fetched last.
 */
export function createCachedItemsSelector<Name extends PagedEndpointName>(
  endpointName: Name,
): (state: StateWithApi) => PageItem<Name>[] {
  return createSelector([(state: StateWithApi) => state.api.queries], queries => {
    const items = Object.values(queries)
      .filter(entry => entry?.endpointName === endpointName)
      .sort((left, right) => (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0))
      .flatMap(entry => (entry?.data as { pages: Page<PageItem<Name>>[] } | undefined)?.pages ?? [])
      .flatMap(page => page.items);
    return uniqBy(items, 'id');
  });
}
