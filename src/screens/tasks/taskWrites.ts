import { v4 as generateUuid } from 'uuid';
import type { CreateTaskInput, UpdateTaskInput } from '../../state/api/generated/endpoints';
import type { NewWrite } from '../../state/offlineQueue/queuedWrite';
import type { LocalTask } from '../../state/workingSet/tasks';
import { joinDetails } from '../../utils/text';
import { STATUS_BADGES } from './taskLabels';

export function buildCreateTaskWrite(
  input: Omit<CreateTaskInput, 'at'>,
  createdBy: string,
): NewWrite {
  const summary = { title: input.title, detail: 'New task' };
  return { kind: 'createTask', recordId: input.id, payload: { input, createdBy }, summary };
}

export function buildUpdateTaskWrite(task: LocalTask, changes: UpdateTaskInput): NewWrite {
  const payload = { ...changes, mutationId: generateUuid() };
  const detail = changes.status ? `Moved to ${STATUS_BADGES[changes.status].label}` : 'Task edited';
  const summary = { title: changes.title ?? task.title, detail };
  return { kind: 'updateTask', recordId: task.id, payload, summary };
}

/** A correction passes the rejected comment's `id`, so that it cannot duplicate it. */
export function buildCommentWrite(task: LocalTask, text: string, id = generateUuid()): NewWrite {
  const summary = { title: task.title, detail: joinDetails('Comment', text) };
  return { kind: 'createTaskComment', recordId: task.id, payload: { id, text }, summary };
}
