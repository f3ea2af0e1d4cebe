import { v4 as generateUuid } from 'uuid';
import type {
  CreateStockItemInput,
  CreateStockMovementInput,
  UpdateStockItemInput,
} from '../../state/api/generated/endpoints';
import type { NewWrite } from '../../state/offlineQueue/queuedWrite';
import type { LocalStockItem } from '../../state/workingSet/stockItems';
import { joinDetails } from '../../utils/text';
import { describeMovement } from './stockLabels';

export function buildCreateItemWrite(input: CreateStockItemInput): NewWrite {
  const summary = { title: input.name, detail: joinDetails('New item', input.sku) };
  return { kind: 'createStockItem', recordId: input.id, payload: input, summary };
}

export function buildUpdateItemWrite(
  item: LocalStockItem,
  changes: UpdateStockItemInput,
  description: string,
): NewWrite {
  const payload = { ...changes, mutationId: generateUuid() };
  return {
    kind: 'updateStockItem',
    recordId: item.id,
    payload,
    summary: { title: item.name, detail: description },
  };
}

export function buildMovementWrite(
  item: LocalStockItem,
  input: Omit<CreateStockMovementInput, 'at'>,
): NewWrite {
  const change = describeMovement(input, item.unit);
  const summary = { title: item.name, detail: joinDetails(change, input.note) };
  return { kind: 'createStockMovement', recordId: item.id, payload: { input }, summary };
}
