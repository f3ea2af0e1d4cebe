import type { ReactElement } from 'react';
import { presentToast } from '../../../components/feedback/toasts';
import { IconButton } from '../../../components/ui/IconButton';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { useStatusChange } from '../hooks/useStatusChange';
import { STATUS_BADGES } from '../taskLabels';
import { NEXT_STEPS } from '../taskSteps';

/** Shows the status of a row's task, and advances it by one step. */
export function StatusCircle({ task }: { task: LocalTask }): ReactElement {
  const changeStatus = useStatusChange(task);
  const { label, icon, tone } = STATUS_BADGES[task.status];
  const step = NEXT_STEPS[task.status];

  // A finished task leaves the list, so the toast is the way back from a stray tap.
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
      label={`${step?.label ?? label}: ${task.title}`}
      isDisabled={!step}
      onPress={() =>
        step && changeStatus(step.status, step.status === 'done' ? offerReopen : undefined)
      }
    />
  );
}
