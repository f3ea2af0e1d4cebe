import type { ReactElement } from 'react';
import { Column } from '../layout/Stacks';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

interface TransferProgressProps {
  label: string;
  /** The transferred fraction, from 0 to 1. At 0 the size may be unknown, so there is no bar. */
  fraction: number;
}

export function TransferProgress({ label, fraction }: TransferProgressProps): ReactElement {
  const isTransferring = fraction > 0 && fraction < 1;
  return (
    <Column gap="xs" aria-live="polite">
      {fraction > 0 && <Meter segments={[{ fraction, color: 'primary' }]} />}
      <Text variant="detail" color="textSecondary" align="center" isTabular>
        {isTransferring ? `${label} ${Math.round(fraction * 100)}%` : label}
      </Text>
    </Column>
  );
}
