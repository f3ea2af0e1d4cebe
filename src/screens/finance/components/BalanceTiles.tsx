import type { ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { StatTile } from '../../../components/ui/StatTile';
import type { FinanceInsights } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';

export function BalanceTiles({ insights }: { insights: FinanceInsights }): ReactElement {
  const { company } = useCurrentMember();
  return (
    <WrappingRow>
      <StatTile
        label="Receivable"
        icon="arrow-down"
        tone="primary"
        value={formatMoney(insights.receivableMinor, company)}
        detail={formatCount(insights.debtorCount, 'account')}
      />
      <StatTile
        label="Payable"
        icon="arrow-up"
        tone="error"
        value={formatMoney(insights.payableMinor, company)}
        detail={formatCount(insights.creditorCount, 'account')}
      />
    </WrappingRow>
  );
}
