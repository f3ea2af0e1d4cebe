import type { ReactElement } from 'react';
import { LoadPlaceholder } from '../../../components/feedback/LoadPlaceholder';
import { StatusView } from '../../../components/feedback/StatusView';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import type { FinanceInsights } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { AgeingCard } from './AgeingCard';
import { BalanceTiles } from './BalanceTiles';
import { CashFlowCard } from './CashFlowCard';
import { TopDebtorsCard } from './TopDebtorsCard';

interface InsightsViewProps {
  insights?: FinanceInsights;
  state: LoadState;
  onShowOverdue(): void;
}

export function InsightsView({ insights, state, onShowOverdue }: InsightsViewProps): ReactElement {
  return (
    <ScreenScrollView onRefresh={state.refresh}>
      {!insights && <LoadPlaceholder state={state} />}
      {insights?.hasEntries === false && (
        <StatusView
          icon="bar-chart-outline"
          title="No entries yet"
          message="Record a payment or collection on an account to see how your money moves."
        />
      )}
      {insights?.hasEntries && (
        <>
          <CashFlowCard months={insights.months} />
          <BalanceTiles insights={insights} />
          {insights.debtorCount > 0 && (
            <>
              <TopDebtorsCard debtors={insights.topDebtors} />
              <AgeingCard insights={insights} onShowOverdue={onShowOverdue} />
            </>
          )}
        </>
      )}
    </ScreenScrollView>
  );
}
