import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useAppSelector, useDeviceSelector } from '../../../state/hooks';
import { selectStockItem } from '../../../state/workingSet/stockItems';
import { MovementSheet } from '../../stock/components/MovementSheet';
import type { SavedMovement } from '../../stock/hooks/useMovementForm';
import type { ScanFlow, ScanStep } from '../hooks/useScanFlow';
import { LinkCodeDialog } from './LinkCodeDialog';
import { LinkItemSheet } from './LinkItemSheet';
import { MovementTypeTabs } from './MovementTypeTabs';

interface ScanSheetsProps extends Pick<ScanFlow, 'setStep'> {
  step: ScanStep;
  onSaved?(movement: SavedMovement): void;
}

/** The sheet or dialog of the current step after a scan. */
export function ScanSheets({ step, setStep, onSaved }: ScanSheetsProps): ReactElement | null {
  const { navigate } = useNavigation();
  const { name, code, itemId } = step;
  const item = useAppSelector(state => (itemId ? selectStockItem(state, itemId) : undefined));
  const movementType = useDeviceSelector(state => state.settings.scanMovementType);
  const closeStep = () => setStep(undefined);

  /** iOS cannot present a modal in the frame in which another is dismissed. */
  function replaceStep(nextStep: ScanStep) {
    closeStep();
    requestAnimationFrame(() => setStep(nextStep));
  }

  if (name === 'selectItem') {
    return (
      <LinkItemSheet
        code={code}
        onClose={selectedId =>
          selectedId ? replaceStep({ name: 'confirmLink', code, itemId: selectedId }) : closeStep()
        }
      />
    );
  }
  if (!item) {
    return (
      <ActionSheet
        title="No item has this code"
        subtitle={code}
        actions={[
          {
            title: 'New item',
            detail: 'Add it with this barcode',
            icon: 'add',
            onPress: () => navigate('StockItemForm', { barcode: code }),
          },
          {
            title: 'Link to an existing item',
            detail: 'Give this barcode to an item you stock',
            icon: 'link-outline',
            tone: 'info',
            onPress: () => setStep({ name: 'selectItem', code }),
          },
        ]}
        onClose={closeStep}
      />
    );
  }
  if (name === 'confirmLink') {
    return (
      <LinkCodeDialog
        item={item}
        code={code}
        onLinked={() => replaceStep({ ...step, name: 'movement' })}
        onCancel={closeStep}
      />
    );
  }
  if (name === 'archived') {
    return (
      <ActionSheet
        title={`${item.name} is archived`}
        subtitle="It takes no movements until an admin restores it."
        actions={[
          {
            title: 'Open item',
            icon: 'archive-outline',
            tone: 'neutral',
            onPress: () => navigate('StockItem', { itemId: item.id }),
          },
          { title: 'Scan another', icon: 'barcode-outline', onPress: closeStep },
        ]}
        onClose={closeStep}
      />
    );
  }
  return (
    <MovementSheet
      item={item}
      type={movementType}
      typeControl={<MovementTypeTabs />}
      onSaved={onSaved}
      onClose={closeStep}
    />
  );
}
