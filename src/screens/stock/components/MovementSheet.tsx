import type { ReactElement, ReactNode } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { requireDecimal } from '../../../components/forms/validators';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { LIMITS } from '../../../state/api/generated/limits';
import { useWorkspace } from '../../../state/hooks';
import { selectStockItems } from '../../../state/workingSet/stockItems';
import { parseDecimalInput } from '../../../utils/decimalInput';
import { findItemByCode, MAX_QUANTITY, QUANTITY_DECIMALS } from '../../../utils/stock';
import {
  useMovementForm,
  type MovementFormOptions,
  type SavedMovement,
} from '../hooks/useMovementForm';
import { formatQuantity, MOVEMENT_LABELS } from '../stockLabels';
import { QuantityStepper } from './QuantityStepper';

/** EAN-8 is the shortest retail barcode. A shorter code, such as the SKU 100, is also a likely quantity. */
const SCANNED_CODE_PATTERN = /^\d{8,}$/;

interface MovementSheetProps extends MovementFormOptions {
  /** Shown above the quantity, to change `type`. */
  typeControl?: ReactNode;
  onSaved?(movement: SavedMovement): void;
  onClose(): void;
}

export function MovementSheet({
  typeControl,
  onSaved,
  onClose,
  ...options
}: MovementSheetProps): ReactElement {
  const { item, type } = options;
  const { store } = useWorkspace();
  const sheet = useSheet(onClose);
  const { form, submit, conflictQuantity } = useMovementForm(options, movement => {
    onSaved?.(movement);
    sheet.close();
  });
  const isCount = type === 'adjust';
  const { action } = MOVEMENT_LABELS[type];

  const validators = {
    // A hardware scanner types the next code into this field while the sheet is open.
    scannedCode: (text: string) =>
      !SCANNED_CODE_PATTERN.test(text) ||
      !findItemByCode(selectStockItems(store.getState()), text) ||
      'This is an item’s code. Enter a quantity',
    format: requireDecimal({
      maxDecimals: QUANTITY_DECIMALS,
      max: MAX_QUANTITY,
      sign: isCount ? 'nonNegative' : 'positive',
      requiredMessage: 'Enter a quantity',
    }),
    availability: (text: string) =>
      type !== 'issue' ||
      Number(parseDecimalInput(text).value ?? 0) <= Number(item.quantity) ||
      'Not enough stock',
  };

  function getSubmitLabel() {
    const { value } = parseDecimalInput(form.watch('quantity'));
    const verb = isCount ? `${conflictQuantity ? 'Keep' : 'Save'} count` : action;
    return value ? `${verb}${isCount ? ' of' : ''} ${formatQuantity(value, item.unit)}` : verb;
  }

  return (
    <Sheet
      controller={sheet}
      title={`${action} stock`}
      subtitle={`${item.name} · ${formatQuantity(item.quantity, item.unit)} in stock`}
      hasChanges={form.formState.isDirty}
      footer={<Button label={getSubmitLabel()} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      {typeControl}
      {isCount && conflictQuantity !== undefined && (
        <Notice
          tone="warning"
          icon="warning"
          message={`Someone moved this item, and the record now says ${formatQuantity(conflictQuantity, item.unit)}. Keep your count, or count again.`}
        />
      )}
      <QuantityStepper
        control={form.control}
        name="quantity"
        label={isCount ? 'Counted quantity' : 'Quantity'}
        unit={item.unit}
        rules={{ validate: validators }}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        maxLength={LIMITS.CreateStockMovementInput.note.maxLength}
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
    </Sheet>
  );
}
