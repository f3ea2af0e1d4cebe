import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { presentSuccess } from '../../../components/feedback/toasts';
import type { Action } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import type { CreateStockItemInput } from '../../../state/api/generated/endpoints';
import { useWorkspace } from '../../../state/hooks';
import { useRejectedWrite } from '../../../state/offlineQueue/useRejectedWrite';
import {
  selectStockItem,
  selectStockItems,
  type LocalStockItem,
} from '../../../state/workingSet/stockItems';
import type { StockRoutes } from '../../../types/routes/stock';
import { formatDecimalInput, getDecimalValue } from '../../../utils/decimalInput';
import { pickChanges } from '../../../utils/pickChanges';
import { buildBarcodeKey, buildSkuKey } from '../../../utils/stock';
import { buildCreateItemWrite, buildUpdateItemWrite } from '../stockWrites';

export type ItemFormValues = Record<
  'name' | 'sku' | 'barcode' | 'unit' | 'minQuantity' | 'quantity',
  string
>;

interface StockItemForm {
  form: UseFormReturn<ItemFormValues>;
  submit: Action<[]>;
  /** The item as it was when the form opened. It is undefined for a new item. */
  editedItem?: LocalStockItem;
  validateUniqueSku(sku: string): true | string;
  validateUniqueBarcode(barcode: string): true | string;
}

function buildFormValues(item: Partial<CreateStockItemInput>): ItemFormValues {
  return {
    name: item.name ?? '',
    sku: item.sku ?? '',
    barcode: item.barcode ?? '',
    unit: item.unit ?? 'pcs',
    minQuantity: formatDecimalInput(item.minQuantity ?? ''),
    quantity: formatDecimalInput(item.quantity ?? ''),
  };
}

export function useStockItemForm(
  params: StockRoutes['StockItemForm'],
  onSaved: () => void,
): StockItemForm {
  const { store } = useWorkspace();
  const submitWrite = useQueuedWrite();
  const newId = useRecordId();
  const id = params?.itemId ?? newId;
  const rejectedWrite = useRejectedWrite(params?.rejectedWriteId, [
    'createStockItem',
    'updateStockItem',
  ]);
  const [editedItem] = useState(() =>
    rejectedWrite?.kind === 'createStockItem' ? undefined : selectStockItem(store.getState(), id),
  );
  const form = useForm({
    defaultValues: buildFormValues({
      barcode: params?.barcode,
      ...editedItem,
      ...rejectedWrite?.payload,
    }),
  });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the item.',
    async save({ name, sku, barcode, unit, minQuantity, quantity }) {
      const fields = {
        name: name.trim(),
        sku: sku.trim(),
        barcode: barcode.trim() || null,
        unit: unit.trim(),
        minQuantity: getDecimalValue(minQuantity),
      };
      if (editedItem) {
        const changes = pickChanges(fields, editedItem);
        if (rejectedWrite || !isEmpty(changes)) {
          await submitWrite(
            buildUpdateItemWrite(editedItem, changes, 'Item edited'),
            rejectedWrite,
          );
        }
      } else {
        const write = buildCreateItemWrite({ id, ...fields, quantity: getDecimalValue(quantity) });
        const { isSent } = await submitWrite(write, rejectedWrite);
        // The new row may be far down the list behind the form.
        if (isSent) {
          presentSuccess('Item added');
        }
      }
      onSaved();
    },
  });

  function findOtherItem(isMatch: (item: LocalStockItem) => boolean) {
    return selectStockItems(store.getState()).find(item => item.id !== id && isMatch(item));
  }

  function validateUniqueSku(sku: string) {
    const skuKey = buildSkuKey(sku);
    const otherItem = findOtherItem(item => buildSkuKey(item.sku) === skuKey);
    return otherItem ? `${otherItem.name} already has this SKU` : true;
  }

  function validateUniqueBarcode(barcode: string) {
    const barcodeKey = buildBarcodeKey(barcode);
    const otherItem = findOtherItem(
      item => !!item.barcode && buildBarcodeKey(item.barcode) === barcodeKey,
    );
    return otherItem ? `${otherItem.name} already has this barcode` : true;
  }

  return { form, submit, editedItem, validateUniqueSku, validateUniqueBarcode };
}
