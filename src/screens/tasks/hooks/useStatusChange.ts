import { presentFailure } from '../../../components/feedback/toasts';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import type { TaskStatus } from '../../../state/api/generated/endpoints';
import { useAppDispatch } from '../../../state/hooks';
import { receiveCachedTask, type LocalTask } from '../../../state/workingSet/tasks';
import { buildUpdateTaskWrite } from '../taskWrites';

/**
 * Returns a function that queues a status change of `task`. Unlike `useAction`, it accepts the next
 * step while the previous one is in flight. `onAccepted` runs unless a failure is being shown.
 */
export function useStatusChange(
  task: LocalTask,
): (status: TaskStatus, onAccepted?: () => void) => void {
  const dispatch = useAppDispatch();
  const submitWrite = useQueuedWrite();

  async function changeStatus(status: TaskStatus, onAccepted?: () => void) {
    dispatch(receiveCachedTask(task.id));
    try {
      const { failure } = await submitWrite(buildUpdateTaskWrite(task, { status }));
      if (!failure) {
        onAccepted?.();
      }
    } catch (error) {
      presentFailure('Couldn’t change the status.', error, () => changeStatus(status, onAccepted));
    }
  }

  return changeStatus;
}
