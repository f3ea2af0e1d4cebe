import { useMemo } from 'react';
import type {
  CurrentAccount,
  ListCurrentAccountsApiArg,
} from '../../../state/api/generated/endpoints';
import { useListCurrentAccountsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { useSearchedList, type LoadState } from '../../../state/api/loadState';
import { useIsOnline } from '../../../state/hooks';
import { createSearchTextGetter, filterBySearch } from '../../../utils/search';

export const getAccountSearchText = createSearchTextGetter((account: CurrentAccount) => [
  account.name,
  account.taxId,
  account.phone,
]);

/** Online, the server searches all accounts. Offline, the phone searches the cached ones. */
export function useAccountList({
  search,
  ...filter
}: ListCurrentAccountsApiArg): LoadState & { items: CurrentAccount[] } {
  const isOnline = useIsOnline();
  const { items: accounts, ...state } = useSearchedList(
    useListCurrentAccountsPagesInfiniteQuery(isOnline ? { ...filter, search } : filter),
    filter,
  );
  const items = useMemo(
    () => (isOnline ? accounts : filterBySearch(accounts, search ?? '', getAccountSearchText)),
    [isOnline, accounts, search],
  );
  return { ...state, items };
}
