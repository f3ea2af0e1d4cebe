import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useRemoveHolidayMutation, type Holiday } from '../../../state/api/generated/endpoints';
import { formatFullDate } from '../../../utils/dates';

export function RemoveHolidayDialog({
  holiday,
  onClose,
}: {
  holiday: Holiday;
  onClose(): void;
}): ReactElement {
  const [removeHoliday] = useRemoveHolidayMutation();
  const removal = useAction('Couldn’t remove the holiday.', async () => {
    await removeHoliday({ date: holiday.date }).unwrap();
    onClose();
  });
  return (
    <ConfirmDialog
      title={`Remove ${holiday.name}?`}
      message={`New requests will treat ${formatFullDate(holiday.date)} like any other day. Existing ones stay as they are.`}
      confirmLabel="Remove"
      isLoading={removal.isRunning}
      onConfirm={removal.run}
      onCancel={onClose}
    />
  );
}
