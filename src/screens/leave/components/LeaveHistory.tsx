import { useMemo, type ReactElement } from 'react';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { IconDisc } from '../../../components/ui/IconDisc';
import { useGetLeaveBalanceQuery, type LeaveBalance } from '../../../state/api/generated/endpoints';
import { useListLeaveRequestsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { getQueryState, refreshStates, usePagedList } from '../../../state/api/loadState';
import { useCurrentUser } from '../../../state/session/sessionContext';
import type { LeaveYear } from '../hooks/useLeaveYear';
import { BalanceCard } from './BalanceCard';
import { LeaveRequestRow } from './LeaveRequestRow';

interface LeaveHistoryProps {
  userId: string;
  leaveYear: LeaveYear;
  /** Shown below the balance card once the balance has loaded. */
  renderBalanceActions?(balance: LeaveBalance): ReactElement;
}

/** One member's balance for a leave year, above their requests of every year. */
export function LeaveHistory({
  userId,
  leaveYear,
  renderBalanceActions,
}: LeaveHistoryProps): ReactElement {
  const isOwn = useCurrentUser().id === userId;
  const balance = getQueryState(useGetLeaveBalanceQuery({ userId, year: leaveYear.year }));
  const { items, ...listState } = usePagedList(useListLeaveRequestsPagesInfiniteQuery({ userId }));
  const sections = useMemo(
    () => [{ title: isOwn ? 'My requests' : 'Requests', items }],
    [isOwn, items],
  );

  return (
    <CardList
      state={{ ...listState, refresh: () => refreshStates([balance, listState]) }}
      sections={sections}
      getKey={request => request.id}
      renderRow={request => <LeaveRequestRow request={request} />}
      header={
        (balance.isLoaded || listState.isLoaded || !listState.failure) && (
          <>
            <BalanceCard state={balance} leaveYear={leaveYear} />
            {balance.data && renderBalanceActions?.(balance.data)}
          </>
        )
      }
      empty={
        <RowGroup>
          <ListRow
            title="No leave yet"
            detail={
              isOwn
                ? 'Ask for time off and follow the answer here.'
                : 'Leave they request or you record shows up here.'
            }
            leading={<IconDisc icon="sunny-outline" tone="primary" size={52} />}
          />
        </RowGroup>
      }
    />
  );
}
