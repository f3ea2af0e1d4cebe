import type { EndpointBuilder, InfiniteQueryDefinition } from '@reduxjs/toolkit/query';
import type { ApiRequest } from '../../services/api';
import type { ApiBaseQuery } from './baseApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Defines an infinite query over a list with a keyset cursor. */
export function definePagedQuery<Response extends Page<unknown>, Args>(
  build: EndpointBuilder<ApiBaseQuery, string, 'api'>,
  tags: string[],
  buildRequest: (args: Omit<Args, 'cursor'>) => ApiRequest,
): InfiniteQueryDefinition<Omit<Args, 'cursor'>, string, ApiBaseQuery, string, Response, 'api'> {
  return build.infiniteQuery<Response, Omit<Args, 'cursor'>, string>({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) => {
      const request = buildRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
    providesTags: tags,
  });
}
