import type { ReactElement } from 'react';
import { Column } from '../../../components/layout/Stacks';
import { Meter } from '../../../components/ui/Meter';
import { Text } from '../../../components/ui/Text';

export function ExportProgress({ progress }: { progress: number }): ReactElement {
  return (
    <Column gap="xs" aria-live="polite">
      {progress > 0 && <Meter segments={[{ fraction: progress, color: 'primary' }]} />}
      <Text variant="detail" color="textSecondary" align="center" isTabular>
        {progress > 0
          ? `Downloading… ${Math.round(progress * 100)}%`
          : 'Preparing the file. Keep this open.'}
      </Text>
    </Column>
  );
}
