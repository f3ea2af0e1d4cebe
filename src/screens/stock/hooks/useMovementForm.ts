import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import { convertToFailure, type Failure } from '../../../state/api/failure';
import type { StockMovementType } from '../../../state/api/generated/endpoints';
import { useRejectedWrite } from '../../../state/offlineQueue/useRejectedWrite';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { formatDecimalInput, getDecimalValue } from '../../../utils/decimalInput';
import { buildMovementWrite } from '../stockWrites';

export interface MovementFormValues {
  quantity: string;
  note: string;
}

export interface MovementFormOptions {
  item: LocalStockItem;
  type: StockMovementType;
  rejectedWriteId?: string;
}

export interface SavedMovement {
  itemId: string;
  type: StockMovementType;
  quantity: string;
}

interface MovementForm {
  form: UseFormReturn<MovementFormValues>;
  submit: Action<[]>;
  /** The server's quantity after a count conflict. Saving again keeps the count against it. */
  conflictQuantity?: string;
}

function getConflictQuantity(failure: Failure | undefined): string | undefined {
  return failure?.code === 'stock_count_conflict' ? failure.currentQuantity : undefined;
}

export function useMovementForm(
  { item, type, rejectedWriteId }: MovementFormOptions,
  onSaved: (movement: SavedMovement) => void,
): MovementForm {
  const newId = useRecordId();
  const submitWrite = useQueuedWrite();
  const rejectedWrite = useRejectedWrite(rejectedWriteId, ['createStockMovement']);
  const rejectedInput = rejectedWrite?.payload.input;
  // A correction keeps the id: the movement may have been applied before its replay was rejected.
  const id = rejectedInput?.id ?? newId;
  // A live event can change the item while the user is counting.
  const [quantityWhenOpened] = useState(item.quantity);
  const [conflictQuantity, setConflictQuantity] = useState(
    getConflictQuantity(rejectedWrite?.failure),
  );
  const form = useForm<MovementFormValues>({
    defaultValues: {
      quantity: formatDecimalInput(rejectedInput?.quantity ?? ''),
      note: rejectedInput?.note ?? '',
    },
  });

  // An error such as "Not enough stock" belongs to the type that it was raised for.
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [clearErrors, type]);

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the movement.',
    fieldByCode: { not_enough_stock: 'quantity', stock_count_conflict: 'quantity' },
    async save(values) {
      const expectedQuantity =
        type === 'adjust' ? (conflictQuantity ?? quantityWhenOpened) : undefined;
      const input = {
        id,
        type,
        quantity: getDecimalValue(values.quantity),
        note: values.note.trim(),
        expectedQuantity,
      };
      try {
        await submitWrite(buildMovementWrite(item, input), rejectedWrite);
      } catch (error) {
        setConflictQuantity(getConflictQuantity(convertToFailure(error)) ?? conflictQuantity);
        throw error;
      }
      onSaved({ itemId: item.id, type, quantity: input.quantity });
    },
  });

  return { form, submit, conflictQuantity };
}
