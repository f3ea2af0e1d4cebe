import type { ReactElement } from 'react';
import { TransferProgress } from '../../../components/feedback/TransferProgress';
import { Column } from '../../../components/layout/Stacks';
import { Button, type ButtonProps } from '../../../components/ui/Button';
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
  const { newCount, changedCount, faults, columns, encoding, encodingSamples } =
    flow.preview.report;
  if (
    (encoding === 'utf-8' && encodingSamples.length > 0 && faults.length > 0) ||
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
    return 'Sending the file…';
  }
  return confirm.isRunning ? 'Saving the rows…' : 'Checking the rows…';
}

export function ImportFooter({ kind, flow }: ImportFooterProps): ReactElement {
  return (
    <Column>
      {flow.isBusy && (flow.progress > 0 || flow.confirm.isRunning) && (
        <TransferProgress label={describeProgress(flow)} fraction={flow.progress} />
      )}
      <Button {...getMainButton({ kind, flow })} isLoading={flow.isBusy} />
    </Column>
  );
}
