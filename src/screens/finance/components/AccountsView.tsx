import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NO_MATCHES, type StatusViewProps } from '../../../components/feedback/StatusView';
import { listOptions } from '../../../components/forms/listOptions';
import { CardList } from '../../../components/lists/CardList';
import { AddButton } from '../../../components/ui/AddButton';
import { FilterChips } from '../../../components/ui/FilterChips';
import { TextButton } from '../../../components/ui/TextButton';
import type {
  FinanceInsights,
  ListCurrentAccountsApiArg,
} from '../../../state/api/generated/endpoints';
import { refreshStates, type LoadState } from '../../../state/api/loadState';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useAccountList } from '../hooks/useAccountList';
import { AccountRow } from './AccountRow';
import { BalanceTiles } from './BalanceTiles';

const FILTER_LABELS = {
  all: 'All',
  customers: 'Customers',
  suppliers: 'Suppliers',
  overdue: 'Overdue',
  archived: 'Archived',
};

export type AccountFilter = keyof typeof FILTER_LABELS;

const FILTER_QUERIES: Record<AccountFilter, ListCurrentAccountsApiArg> = {
  all: {},
  customers: { kind: 'customer' },
  suppliers: { kind: 'supplier' },
  overdue: { overdue: true },
  archived: { archived: true },
};

const EMPTY_STATUSES: Record<AccountFilter, StatusViewProps> = {
  all: {
    icon: 'wallet-outline',
    title: 'No accounts yet',
    message: 'See who owes you, and what you owe.',
  },
  customers: {
    icon: 'people-outline',
    title: 'No customers yet',
    message: 'Add an account for each one you sell to.',
  },
  suppliers: {
    icon: 'cart-outline',
    title: 'No suppliers yet',
    message: 'Add an account for each one you buy from.',
  },
  overdue: {
    icon: 'checkmark-circle-outline',
    title: 'No overdue accounts',
    message: 'Active accounts that are late paying you show up here.',
  },
  archived: {
    icon: 'archive-outline',
    tone: 'neutral',
    title: 'No archived accounts',
    message: 'Accounts you no longer use keep their statements here.',
  },
};

interface AccountsViewProps {
  insights?: FinanceInsights;
  insightsState: LoadState;
  /** Undefined while the search field is closed. */
  search?: string;
  filter: AccountFilter;
  onFilterChange(filter: AccountFilter): void;
}

export function AccountsView({
  insights,
  insightsState,
  search,
  filter,
  onFilterChange,
}: AccountsViewProps): ReactElement {
  const navigation = useNavigation();
  const sentSearch = useDebouncedValue(search?.trim() || undefined);
  const { items, ...state } = useAccountList({ ...FILTER_QUERIES[filter], search: sentSearch });
  const hasNoAccounts = state.isLoaded && items.length === 0 && filter === 'all' && !sentSearch;
  const addAction = {
    label: 'Add account',
    icon: 'add',
    onPress: () => navigation.navigate('AccountEditor'),
  } as const;
  const firstSteps = {
    action: addAction,
    children: (
      <TextButton
        label="Import accounts"
        onPress={() => navigation.navigate('Import', { kind: 'accounts' })}
      />
    ),
  };

  return (
    <>
      <CardList
        state={{ ...state, refresh: () => refreshStates([state, insightsState]) }}
        items={items}
        getKey={account => account.id}
        renderRow={account => <AccountRow account={account} />}
        scrollResetKey={`${filter} ${sentSearch}`}
        empty={
          sentSearch ? NO_MATCHES : { ...EMPTY_STATUSES[filter], ...(hasNoAccounts && firstSteps) }
        }
        header={
          (!hasNoAccounts || insights?.hasEntries) && (
            <>
              {insights && search === undefined && <BalanceTiles insights={insights} />}
              <FilterChips
                options={listOptions(FILTER_LABELS)}
                value={filter}
                onChange={onFilterChange}
              />
            </>
          )
        }
      />
      {!hasNoAccounts && <AddButton {...addAction} />}
    </>
  );
}
