import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { IconName } from '../../components/ui/Icon';
import type { QueuedWrite, WriteKind } from '../../state/offlineQueue/queuedWrite';
import type { RootRoutes } from '../../types/navigation';

export const WRITE_ICONS: Record<WriteKind, IconName> = {
  createDocument: 'document-text-outline',
  createStockItem: 'cube-outline',
  updateStockItem: 'cube-outline',
  createStockMovement: 'swap-vertical',
  createTask: 'checkbox-outline',
  updateTask: 'checkbox-outline',
  createTaskComment: 'chatbubble-outline',
  createFormSubmission: 'clipboard-outline',
};

function buildPushAction<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

/** Returns the action that opens the form in which a rejected write can be corrected. */
export function buildEditAction(write: QueuedWrite): NavigationAction {
  const { id: rejectedWriteId, recordId } = write;
  switch (write.kind) {
    case 'createStockItem':
    case 'updateStockItem':
      return buildPushAction('StockItemForm', { itemId: recordId, rejectedWriteId });
    case 'createStockMovement':
      return buildPushAction('StockItem', {
        itemId: recordId,
        movementType: write.payload.input.type,
        rejectedWriteId,
      });
    case 'createTaskComment':
      return buildPushAction('Task', { taskId: recordId, rejectedWriteId });
    case 'createFormSubmission':
      return buildPushAction('FormFill', { templateId: write.payload.templateId, rejectedWriteId });
    case 'createDocument':
      return buildPushAction('EditUpload', { rejectedWriteId });
    case 'createTask':
    case 'updateTask':
      return buildPushAction('TaskForm', { taskId: recordId, rejectedWriteId });
  }
}
