import type { ReactElement } from 'react';
import { Meter } from '../../../components/ui/Meter';
import type { LeaveBalance } from '../../../state/api/generated/endpoints';

export function BalanceMeter({
  balance,
  height,
}: {
  balance?: LeaveBalance;
  height?: number;
}): ReactElement {
  const { entitledDays = 0, usedDays = 0, pendingDays = 0 } = balance ?? {};
  const totalDays = Math.max(entitledDays, usedDays + pendingDays) || 1;
  return (
    <Meter
      height={height}
      segments={[
        { fraction: usedDays / totalDays, color: 'primary' },
        { fraction: pendingDays / totalDays, color: 'amber' },
      ]}
    />
  );
}
