import groupBy from 'lodash/groupBy';
import { useMemo, type ReactElement } from 'react';
import type { StatusViewProps } from '../../../components/feedback/StatusView';
import { CardList } from '../../../components/lists/CardList';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { CurrentAccountDetail } from '../../../state/api/generated/endpoints';
import { useListStatementEntriesPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { refreshStates, usePagedList, type LoadState } from '../../../state/api/loadState';
import { formatMonth } from '../../../utils/dates';
import type { Period } from '../../../utils/periods';
import { ArchivedAccountNotice } from './ArchivedAccountNotice';
import { EntryRow } from './EntryRow';
import { OverdueCard } from './OverdueCard';

const NO_ENTRIES: StatusViewProps = {
  icon: 'receipt-outline',
  title: 'No entries yet',
  message: 'Record a payment or collection, or tap + for a sale, purchase or opening balance.',
};

const EMPTY_PERIOD: StatusViewProps = {
  icon: 'calendar-outline',
  tone: 'neutral',
  title: 'Nothing in this period',
  message: 'Choose other dates to see more of the statement.',
};

interface StatementListProps {
  account: CurrentAccountDetail;
  accountState: LoadState;
  period: Period;
  onPeriodPress(): void;
}

export function StatementList({
  account,
  accountState,
  period: { label, from, to },
  onPeriodPress,
}: StatementListProps): ReactElement {
  const { items: entries, ...state } = usePagedList(
    useListStatementEntriesPagesInfiniteQuery({ id: account.id, from, to }),
  );
  const sections = useMemo(
    () =>
      Object.entries(groupBy(entries, entry => entry.date.slice(0, 7))).map(
        ([month, items], index) => ({
          title: formatMonth(month),
          action: index === 0 ? { label, onPress: onPeriodPress } : undefined,
          items,
        }),
      ),
    [entries, label, onPeriodPress],
  );
  const isOverdue = account.overdueMinor > 0;
  // Without rows there is no month title to carry the period's button.
  const needsPeriodTitle = account.hasEntries && entries.length === 0;

  return (
    <CardList
      state={{ ...state, refresh: () => refreshStates([state, accountState]) }}
      sections={sections}
      getKey={entry => entry.id}
      renderRow={entry => <EntryRow entry={entry} />}
      scrollResetKey={label}
      empty={account.hasEntries ? EMPTY_PERIOD : NO_ENTRIES}
      header={
        (account.archived || isOverdue || needsPeriodTitle) && (
          <>
            {account.archived && <ArchivedAccountNotice accountId={account.id} />}
            {isOverdue && <OverdueCard account={account} />}
            {needsPeriodTitle && (
              <SectionTitle title="Statement" action={{ label, onPress: onPeriodPress }} />
            )}
          </>
        )
      }
    />
  );
}
