import { useState, type ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import { isOpenTask, type LocalTask } from '../../../state/workingSet/tasks';
import { useStatusChange } from '../hooks/useStatusChange';
import { NEXT_TRANSITIONS } from '../statusTransitions';

export function StatusButtons({ task }: { task: LocalTask }): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);
  const changeStatus = useStatusChange(task);
  const transition = NEXT_TRANSITIONS[task.status];
  if (!transition) {
    return null;
  }

  function cancelTask() {
    setIsConfirming(false);
    changeStatus('cancelled');
  }

  return (
    <WrappingRow gap="sm">
      {isOpenTask(task) && (
        <Button
          label="Cancel task"
          icon="close"
          variant="tinted"
          tone="error"
          isFlexible
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        label={transition.label}
        icon={transition.icon}
        variant={isOpenTask(task) ? 'solid' : 'tinted'}
        isFlexible
        onPress={() => changeStatus(transition.status)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="close-circle-outline"
          title="Cancel this task?"
          message="It moves to Cancelled with its comments, and can’t be reopened."
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep task"
          onConfirm={cancelTask}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </WrappingRow>
  );
}
