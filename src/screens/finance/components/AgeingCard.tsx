import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Meter } from '../../../components/ui/Meter';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { AgeBucket, FinanceInsights } from '../../../state/api/generated/endpoints';
import type { ColorName } from '../../../theme';
import { LegendRow } from './LegendRow';

const BUCKET_LABELS: Record<AgeBucket, { label: string; color: ColorName }> = {
  not_due: { label: 'Not yet due', color: 'primary' },
  days_1_30: { label: '1–30 days overdue', color: 'info' },
  days_31_60: { label: '31–60 days overdue', color: 'amber' },
  days_61_90: { label: '61–90 days overdue', color: 'warning' },
  over_90: { label: 'Over 90 days overdue', color: 'error' },
};

interface AgeingCardProps {
  insights: FinanceInsights;
  onShowOverdue(): void;
}

export function AgeingCard({ insights, onShowOverdue }: AgeingCardProps): ReactElement {
  const { ageing, receivableMinor } = insights;
  const hasOverdue = ageing.some(
    ({ bucket, amountMinor }) => bucket !== 'not_due' && amountMinor > 0,
  );
  return (
    <Card gap="md">
      <SectionTitle title="Receivables by age" />
      <Meter
        height={10}
        segments={ageing.map(({ bucket, amountMinor }) => ({
          fraction: amountMinor / receivableMinor,
          color: BUCKET_LABELS[bucket].color,
        }))}
      />
      {ageing.map(({ bucket, amountMinor }) => (
        <LegendRow key={bucket} {...BUCKET_LABELS[bucket]} amountMinor={amountMinor} />
      ))}
      {hasOverdue && (
        <Button label="See overdue accounts" variant="tinted" onPress={onShowOverdue} />
      )}
    </Card>
  );
}
