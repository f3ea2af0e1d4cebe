import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { useGetHomeSummaryQuery } from '../../../state/api/generated/endpoints';
import { getQueryState } from '../../../state/api/loadState';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { HomeTile } from './HomeTile';

function describeNextLeave(start: string | null | undefined, today: string): string {
  if (!start) {
    return 'nothing waiting';
  }
  return `${start < today ? 'one started' : 'next starts'} ${formatShortDate(start, today)}`;
}

function describeDirection(balanceMinor: number): string {
  if (balanceMinor === 0) {
    return 'settled';
  }
  return balanceMinor > 0 ? 'owed to you' : 'you owe';
}

/** The tiles that the server counts. Staff have none. */
export function SummaryTiles(): ReactElement {
  const { navigate } = useNavigation();
  const { company, today, isAdmin } = useCurrentMember();
  const { data: summary, ...state } = getQueryState(useGetHomeSummaryQuery());
  const balanceMinor = summary?.netBalanceMinor ?? 0;

  return (
    <WrappingRow>
      {isAdmin && (
        <HomeTile
          state={state}
          label="Leave to approve"
          icon="sunny"
          tone="secondary"
          value={formatNumber(summary?.pendingLeaveCount ?? 0)}
          detail={describeNextLeave(summary?.nextPendingLeaveStart, today)}
          onPress={() => navigate('Leave', { view: 'approvals' })}
        />
      )}
      <HomeTile
        state={state}
        label="Net balance"
        icon="wallet"
        tone={balanceMinor < 0 ? 'error' : 'primary'}
        value={formatMoney(balanceMinor, company)}
        detail={describeDirection(balanceMinor)}
        onPress={() => navigate('Tabs', { screen: 'Finance', params: { view: 'accounts' } })}
      />
    </WrappingRow>
  );
}
