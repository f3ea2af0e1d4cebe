import type { ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import type { ScreenProps } from '../../types/navigation';
import { TaskForm } from './components/TaskForm';
import { useTask } from './hooks/useTask';

function ExistingTaskForm({
  taskId,
  rejectedWriteId,
}: {
  taskId: string;
  rejectedWriteId?: string;
}): ReactElement {
  const { task, state } = useTask(taskId);
  return task ? (
    <TaskForm task={task} rejectedWriteId={rejectedWriteId} />
  ) : (
    <MissingRecordScreen title="Edit task" state={state} />
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { taskId, rejectedWriteId } = route.params ?? {};
  return taskId ? (
    <ExistingTaskForm taskId={taskId} rejectedWriteId={rejectedWriteId} />
  ) : (
    <TaskForm />
  );
}
