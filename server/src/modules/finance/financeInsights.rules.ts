import dayjs from 'dayjs';
import type { FinanceInsights } from './finance.schemas.ts';

const CHART_MONTH_COUNT = 12;
export const TOP_DEBTOR_COUNT = 5;

export const AGE_BUCKETS = ['not_due', 'days_1_30', 'days_31_60', 'days_61_90', 'over_90'] as const;
/** The most days overdue in each bucket but the last. */
const BUCKET_LIMIT_DAYS = [0, 30, 60, 90];

export interface AccountPosition {
  balanceMinor: number;
  /** For each date of `listBucketStartDates`, the sum of a debtor's debts due on or after it. */
  recentDebtsMinor: number[];
}

type BalanceSummary = Omit<FinanceInsights, 'hasEntries' | 'months' | 'topDebtors'>;

/** Lists the chart's `YYYY-MM` months, ending with the month of `today`. */
export function listChartMonths(today: string): string[] {
  const currentMonth = dayjs(today).startOf('month');
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    currentMonth.subtract(CHART_MONTH_COUNT - 1 - index, 'month').format('YYYY-MM'),
  );
}

/** Lists the earliest due date of each bucket but the last. */
export function listBucketStartDates(today: string): string[] {
  return BUCKET_LIMIT_DAYS.map(dayCount =>
    dayjs(today).subtract(dayCount, 'day').format('YYYY-MM-DD'),
  );
}

/**
 * The debts that fell due first are settled first, so a balance consists of the debts due last.
 * Whatever the recent debts do not cover belongs to the last bucket.
 */
export function summarizeBalances(positions: AccountPosition[]): BalanceSummary {
  const debtors = positions.filter(({ balanceMinor }) => balanceMinor > 0);
  const creditors = positions.filter(({ balanceMinor }) => balanceMinor < 0);
  const cumulativeAmounts = AGE_BUCKETS.map((_, index) =>
    debtors.reduce(
      (total, { balanceMinor, recentDebtsMinor }) =>
        total + Math.min(balanceMinor, recentDebtsMinor[index] ?? balanceMinor),
      0,
    ),
  );
  return {
    receivableMinor: debtors.reduce((total, { balanceMinor }) => total + balanceMinor, 0),
    payableMinor: creditors.reduce((total, { balanceMinor }) => total - balanceMinor, 0),
    debtorCount: debtors.length,
    creditorCount: creditors.length,
    ageing: AGE_BUCKETS.map((bucket, index) => ({
      bucket,
      amountMinor: (cumulativeAmounts[index] ?? 0) - (cumulativeAmounts[index - 1] ?? 0),
    })),
  };
}
