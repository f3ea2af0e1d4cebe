import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import type { Task, UpdateTaskInput } from '../../../state/api/generated/endpoints';
import { useWorkspace } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { useRejectedWrite } from '../../../state/offlineQueue/useRejectedWrite';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { findRecord } from '../../../state/workingSet/indexedRecords';
import { useMemberNames } from '../../../state/workingSet/members';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { pickChanges } from '../../../utils/pickChanges';
import { buildCreateTaskWrite, buildUpdateTaskWrite } from '../taskWrites';

export interface TaskFormValues extends Pick<
  Task,
  'title' | 'assigneeId' | 'dueDate' | 'priority' | 'status'
> {
  description: string;
}

export interface TaskFormOptions {
  task?: LocalTask;
  rejectedWriteId?: string;
}

interface TaskFormState {
  form: UseFormReturn<TaskFormValues>;
  submit: Action<[]>;
  /** The task as it was when the form opened. It is undefined for a new task. */
  editedTask?: LocalTask;
  rejectedWrite?: QueuedWrite<'createTask' | 'updateTask'>;
}

function buildFormValues(task: UpdateTaskInput): TaskFormValues {
  return {
    title: task.title ?? '',
    description: task.description ?? '',
    assigneeId: task.assigneeId ?? null,
    dueDate: task.dueDate ?? null,
    priority: task.priority ?? 'normal',
    status: task.status ?? 'todo',
  };
}

export function useTaskForm(
  { task, rejectedWriteId }: TaskFormOptions,
  onSaved: () => void,
): TaskFormState {
  const { store } = useWorkspace();
  const userId = useCurrentUser().id;
  const getMemberName = useMemberNames();
  const submitWrite = useQueuedWrite();
  const newId = useRecordId();
  const id = task?.id ?? newId;
  const rejectedWrite = useRejectedWrite(rejectedWriteId, ['createTask', 'updateTask']);
  const rejectedInput =
    rejectedWrite?.kind === 'createTask' ? rejectedWrite.payload.input : rejectedWrite?.payload;
  // A correction is sent before the task's other queued writes, so it edits the server's copy.
  const [editedTask] = useState(() =>
    rejectedWrite ? findRecord(store.getState().tasks, id) : task,
  );
  const form = useForm({
    defaultValues: buildFormValues({
      assigneeId: userId,
      ...editedTask,
      ...rejectedInput,
      status: editedTask?.status,
    }),
  });

  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the task.',
    async save({ status, ...values }) {
      const fields = {
        ...values,
        title: values.title.trim(),
        description: values.description.trim() || null,
      };
      if (editedTask) {
        const changes = pickChanges({ ...fields, status }, editedTask);
        if (rejectedWrite || !isEmpty(changes)) {
          await submitWrite(buildUpdateTaskWrite(editedTask, changes), rejectedWrite);
        }
      } else {
        const { isSent } = await submitWrite(
          buildCreateTaskWrite({ id, ...fields }, userId),
          rejectedWrite,
        );
        // The screen behind the form may list only the user's own tasks.
        if (isSent && fields.assigneeId !== userId) {
          presentSuccess(
            fields.assigneeId
              ? `Task assigned to ${getMemberName(fields.assigneeId, 'first')}`
              : 'Task added',
          );
        }
      }
      onSaved();
    },
  });

  return { form, submit, editedTask, rejectedWrite };
}
