import { randomUUID } from 'node:crypto';
import { capTimestamp, getTimestamp } from '../../clock.ts';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { requireFound } from '../../http/apiError.ts';
import { getCompanyRooms } from '../../realtime/realtime.ts';
import { requireActiveMember } from '../members/members.service.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import {
  findTask,
  insertTask,
  lockTask,
  updateOpenTasksOfAssignee,
  updateTaskRow,
} from './tasks.queries.ts';
import { requireStatusTransition } from './tasks.rules.ts';
import type { CreateTaskInput, Task, UpdateTaskInput } from './tasks.schemas.ts';

export { countOpenTasks, findTaskPage } from './tasks.queries.ts';

export function emitTaskEvent(
  { realtime, companyId }: MemberContext,
  name: 'task.created' | 'task.updated',
  task: Task,
): void {
  realtime.emit(getCompanyRooms(companyId), { name, payload: task });
}

function notifyAssignee(
  transaction: MemberContext,
  assigneeId: string,
  tasks: Task[],
): Promise<string[]> {
  return notifyMembers(transaction, {
    type: 'task_assigned',
    records: tasks,
    actorId: transaction.userId,
    recipients: { userIds: [assigneeId] },
  });
}

/** Checks and notifies the new assignee of `task`. The caller is known to be an active member. */
async function handleAssignment(transaction: MemberContext, task: Task): Promise<void> {
  if (task.assigneeId && task.assigneeId !== transaction.userId) {
    // Only active members are notified, so a notified assignee needs no further query.
    const notifiedUserIds = await notifyAssignee(transaction, task.assigneeId, [task]);
    if (notifiedUserIds.length === 0) {
      await requireActiveMember(transaction, task.assigneeId, 'assigneeId');
    }
  }
}

export async function getTask(scope: CompanyScope, taskId: string): Promise<Task> {
  return requireFound(await findTask(scope, taskId), `taskId ${taskId}`);
}

export function createTask(
  context: MemberContext,
  input: CreateTaskInput,
): Promise<WriteResult<Task>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createTask', input],
    read: transaction => getTask(transaction, input.id),
    write: async transaction => {
      const task = await insertTask(transaction, input.id, {
        title: input.title,
        description: input.description ?? null,
        assigneeId: input.assigneeId ?? null,
        dueDate: input.dueDate ?? null,
        priority: input.priority ?? 'normal',
        status: 'todo',
        commentCount: 0,
        createdBy: context.userId,
        createdAt: capTimestamp(context.clock, input.at),
        updatedAt: getTimestamp(context.clock),
      });
      await handleAssignment(transaction, task);
      emitTaskEvent(transaction, 'task.created', task);
      return task;
    },
  });
}

export function updateTask(
  context: MemberContext,
  taskId: string,
  { mutationId = randomUUID(), ...changes }: UpdateTaskInput,
): Promise<WriteResult<Task>> {
  return runIdempotentWrite(context, {
    id: mutationId,
    request: ['updateTask', taskId, changes],
    read: transaction => getTask(transaction, taskId),
    write: async transaction => {
      const storedTask = requireFound(await lockTask(transaction, taskId), `taskId ${taskId}`);
      if (changes.status) {
        requireStatusTransition(storedTask, changes.status);
      }
      const updatedAt = getTimestamp(context.clock);
      const task = await updateTaskRow(transaction, storedTask, { ...changes, updatedAt });
      if (task.assigneeId !== storedTask.assigneeId) {
        await handleAssignment(transaction, task);
      }
      emitTaskEvent(transaction, 'task.updated', task);
      return task;
    },
  });
}

/** Moves the open tasks of `fromUserId` to the active member `toUserId`. */
export async function reassignOpenTasks(
  transaction: MemberContext,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  const changes = { assigneeId: toUserId, updatedAt: getTimestamp(transaction.clock) };
  const tasks = await updateOpenTasksOfAssignee(transaction, fromUserId, changes);
  await notifyAssignee(transaction, toUserId, tasks);
  transaction.realtime.emit(getCompanyRooms(transaction.companyId), {
    name: 'refetch',
    payload: { tag: 'Tasks' },
  });
}
