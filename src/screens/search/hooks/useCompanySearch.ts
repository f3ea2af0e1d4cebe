import { skipToken } from '@reduxjs/toolkit/query';
import { useSearchCompanyQuery } from '../../../state/api/generated/endpoints';
import { getQueryState, LOCAL_STATE, type LoadState } from '../../../state/api/loadState';
import { useIsOnline } from '../../../state/hooks';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useMatches, type Matches } from './useMatches';

interface CompanySearch {
  matches: Matches;
  state: LoadState;
  /** True when the server cannot add its matches. */
  isLocalOnly: boolean;
}

/** Shows the phone's matches at once, and adds the server's when typing pauses. */
export function useCompanySearch(query: string): CompanySearch {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query);
  const request = useSearchCompanyQuery(debouncedQuery ? { query: debouncedQuery } : skipToken);
  const isRequested = query !== '' && query === debouncedQuery;
  const serverState = isRequested ? getQueryState(request) : { ...LOCAL_STATE, isLoaded: false };
  const isLocalOnly =
    query !== '' && !serverState.isLoaded && (!isOnline || serverState.failure !== undefined);

  return {
    matches: useMatches(query, request.data, serverState.isLoaded),
    state: { ...serverState, isLoaded: query === '' || serverState.isLoaded || isLocalOnly },
    isLocalOnly,
  };
}
