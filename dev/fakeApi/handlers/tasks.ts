import { createFieldError, requireFound } from '../../../server/src/http/apiError.ts';
import { requireStatusTransition } from '../../../server/src/modules/tasks/tasks.rules.ts';
import type { Task, TaskComment } from '../../../src/state/api/generated/endpoints';
import { getRecord, getTimestamp, listRecords, searchRecords, slicePage } from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';

const TASK_DEFAULTS = {
  description: null,
  assigneeId: null,
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  commentCount: 0,
  revision: 0,
} as const;

export function createTaskHandlers({ memberships }: FakeDatabase): FakeHandlers {
  const tasks = new Map<string, Task>();
  const comments = new Map<string, TaskComment>();

  function saveTask(task: Omit<Task, 'updatedAt'>, caller: FakeCaller): Task {
    const isNewAssignee =
      task.assigneeId !== null && task.assigneeId !== tasks.get(task.id)?.assigneeId;
    const assignee = memberships.find(
      ({ userId, companyId }) => userId === task.assigneeId && companyId === task.companyId,
    );
    if (isNewAssignee && assignee?.status !== 'active') {
      throw createFieldError(
        'member_not_active',
        'assigneeId',
        'assigneeId is not an active member',
      );
    }
    const savedTask = { ...task, revision: task.revision + 1, updatedAt: getTimestamp() };
    tasks.set(task.id, savedTask);
    caller.emit(task.revision === 0 ? 'task.created' : 'task.updated', savedTask);
    return savedTask;
  }

  return {
    listTasks({ status, assigneeId, ...query }, caller) {
      const statuses = status === 'open' ? ['todo', 'in_progress'] : [status];
      const listedTasks = listRecords(tasks, caller)
        .filter(task => !status || statuses.includes(task.status))
        .filter(task => !assigneeId || task.assigneeId === assigneeId);
      return slicePage(
        searchRecords(listedTasks, query.search, task => [task.title, task.description]).reverse(),
        query,
      );
    },
    createTask({ createTaskInput: { at = getTimestamp(), ...input } }, caller) {
      const origin = {
        companyId: caller.companyId,
        createdBy: caller.userId,
        createdAt: at,
        sequence: tasks.size + 1,
      };
      caller.applyOnce(input.id, () => saveTask({ ...TASK_DEFAULTS, ...input, ...origin }, caller));
      return getRecord(tasks, input.id, caller);
    },
    getTask: ({ id }, caller) => getRecord(tasks, id, caller),
    updateTask({ id, updateTaskInput: { mutationId, ...changes } }, caller) {
      caller.applyOnce(mutationId, () => {
        const task = getRecord(tasks, id, caller);
        requireStatusTransition(task, changes.status ?? task.status);
        saveTask({ ...task, ...changes }, caller);
      });
      return getRecord(tasks, id, caller);
    },
    listTaskComments({ id, ...query }, caller) {
      const task = getRecord(tasks, id, caller);
      return slicePage(
        [...comments.values()].filter(({ taskId }) => taskId === task.id).reverse(),
        query,
      );
    },
    createTaskComment({ id, createTaskCommentInput: input }, caller) {
      caller.applyOnce(input.id, () => {
        const task = getRecord(tasks, id, caller);
        const position = task.commentCount + 1;
        comments.set(input.id, {
          at: getTimestamp(),
          ...input,
          taskId: id,
          position,
          userId: caller.userId,
        });
        saveTask({ ...task, commentCount: position }, caller);
      });
      return {
        ...requireFound(comments.get(input.id), `id ${input.id}`),
        task: getRecord(tasks, id, caller),
      };
    },
  };
}
