import type { ReactElement } from 'react';
import { Column } from '../../../components/layout/Stacks';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Meter } from '../../../components/ui/Meter';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../utils/text';
import type { ImportFlow } from '../hooks/useImport';
import type { ImportKind } from '../importKinds';

interface ImportFooterProps {
  kind: ImportKind;
  flow: ImportFlow;
}

function getMainButton({ kind, flow }: ImportFooterProps): ButtonProps {
  const chooseButton = { icon: 'folder-open-outline', onPress: flow.chooseFile.run } as const;
  if (!flow.preview) {
    return { ...chooseButton, label: 'Choose a file' };
  }
  const { newCount, changedCount, faults, columns } = flow.preview.report;
  if (
    columns.some(column => column.isUnresolved) ||
    faults.some(fault => fault.cause === 'ambiguous_number')
  ) {
    return { label: 'Import', isDisabled: true, onPress: flow.confirm.run };
  }
  if (faults.length > 0 || newCount + changedCount === 0) {
    return {
      ...chooseButton,
      label: faults.length > 0 ? 'Choose the fixed file' : 'Choose another file',
    };
  }
  return {
    label: `Import ${formatCount(newCount + changedCount, kind.noun)}`,
    onPress: flow.confirm.run,
  };
}

function describeProgress({ progress, confirm }: ImportFlow): string {
  if (progress < 1) {
    return `Sending the file… ${Math.round(progress * 100)}%`;
  }
  return confirm.isRunning ? 'Saving the rows…' : 'Checking the rows…';
}

export function ImportFooter({ kind, flow }: ImportFooterProps): ReactElement {
  return (
    <Column>
      {flow.isBusy && (flow.progress > 0 || flow.confirm.isRunning) && (
        <Column gap="xs" aria-live="polite">
          <Meter segments={[{ fraction: flow.progress, color: 'primary' }]} />
          <Text variant="detail" color="textSecondary" align="center" isTabular>
            {describeProgress(flow)}
          </Text>
        </Column>
      )}
      <Button {...getMainButton({ kind, flow })} isLoading={flow.isBusy} />
    </Column>
  );
}
