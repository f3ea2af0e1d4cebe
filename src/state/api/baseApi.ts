import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Api, ApiRequest } from '../../services/api';
import { cacheRestored } from '../persistence/cacheRestored';
import { convertToFailure, type Failure } from './failure';

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, Failure>;

const baseQuery: ApiBaseQuery = async (request, { extra }) => {
  try {
    return { data: await (extra as { api: Api }).api.request(request) };
  } catch (error) {
    return { error: convertToFailure(error) };
  }
};

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // A screen shows its cached data at once and refreshes it in the background.
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    cacheRestored.match(action) ? (action.payload.api as never) : undefined,
});
