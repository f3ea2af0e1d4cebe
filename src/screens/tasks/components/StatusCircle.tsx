import type { ReactElement } from 'react';
import { presentToast } from '../../../components/feedback/toasts';
import { IconButton } from '../../../components/ui/IconButton';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { useStatusChange } from '../hooks/useStatusChange';
import { NEXT_TRANSITIONS } from '../statusTransitions';
import { STATUS_BADGES } from '../taskLabels';

/** Shows the status of a row's task, and advances it by one step. */
export function StatusCircle({ task }: { task: LocalTask }): ReactElement {
  const changeStatus = useStatusChange(task);
  const { label, icon, tone } = STATUS_BADGES[task.status];
  const transition = NEXT_TRANSITIONS[task.status];

  // A done task is removed from the list, so the toast offers to revert an accidental tap.
  function offerReopen() {
    presentToast({
      kind: 'success',
      title: 'Task done',
      action: { label: 'Reopen', onPress: () => changeStatus('todo') },
    });
  }

  return (
    <IconButton
      icon={icon}
      color={tone}
      label={`${transition?.label ?? label}: ${task.title}`}
      isDisabled={!transition}
      onPress={() =>
        transition &&
        changeStatus(transition.status, transition.status === 'done' ? offerReopen : undefined)
      }
    />
  );
}
