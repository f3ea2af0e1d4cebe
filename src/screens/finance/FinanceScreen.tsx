import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { HeaderTabs } from '../../components/ui/HeaderTabs';
import { SearchField } from '../../components/ui/SearchField';
import {
  useGetFinanceInsightsQuery,
  type FinanceInsights,
} from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { TabRouteProps } from '../../types/navigation';
import { formatMoney, type Currency } from '../../utils/money';
import { BALANCES_EXPORT } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { AccountsView, type AccountFilter } from './components/AccountsView';
import { FinanceMenu } from './components/FinanceMenu';
import { InsightsView } from './components/InsightsView';

const VIEWS = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'insights', label: 'Insights' },
] as const;

function describeNetBalance(insights: FinanceInsights | undefined, currency: Currency): string {
  if (!insights?.hasEntries) {
    return 'Customers and suppliers';
  }
  const netMinor = insights.receivableMinor - insights.payableMinor;
  const text = `Net ${formatMoney(netMinor, currency)}`;
  return netMinor === 0 ? text : `${text} ${netMinor > 0 ? 'owed to you' : 'you owe'}`;
}

export function FinanceScreen({ navigation, route }: TabRouteProps<'Finance'>): ReactElement {
  const view = route.params?.view ?? 'accounts';
  const { company } = useCurrentMember();
  const { data: insights, ...insightsState } = getQueryState(useGetFinanceInsightsQuery());
  const [filter, setFilter] = useState<AccountFilter>('all');
  const [search, setSearch] = useState<string>();
  const [openModal, setOpenModal] = useState<'menu' | 'export'>();
  const closeModal = () => setOpenModal(undefined);
  const isSearching = search !== undefined;

  function showOverdueAccounts() {
    setFilter('overdue');
    setSearch(undefined);
    navigation.setParams({ view: 'accounts' });
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Finance"
          subtitle={describeNetBalance(insights, company)}
          actions={[
            view === 'accounts' && {
              icon: isSearching ? 'close' : 'search-outline',
              label: isSearching ? 'Close search' : 'Search accounts',
              onPress: () => setSearch(isSearching ? undefined : ''),
            },
            {
              icon: 'ellipsis-horizontal',
              label: 'Finance options',
              onPress: () => setOpenModal('menu'),
            },
          ]}
        >
          {view === 'accounts' && isSearching ? (
            <SearchField
              placeholder="Search name, tax ID or phone"
              autoFocus
              value={search}
              onChangeText={setSearch}
            />
          ) : (
            <HeaderTabs
              options={VIEWS}
              value={view}
              onChange={value => navigation.setParams({ view: value })}
            />
          )}
        </ScreenHeader>
      }
    >
      {view === 'accounts' ? (
        <AccountsView
          insights={insights}
          insightsState={insightsState}
          search={search}
          filter={filter}
          onFilterChange={setFilter}
        />
      ) : (
        <InsightsView
          insights={insights}
          state={insightsState}
          onShowOverdue={showOverdueAccounts}
        />
      )}
      {openModal === 'menu' && (
        <FinanceMenu onExport={() => setOpenModal('export')} onClose={closeModal} />
      )}
      {openModal === 'export' && <ExportSheet definition={BALANCES_EXPORT} onClose={closeModal} />}
    </ScreenLayout>
  );
}
