import { capTimestamp, getTimestamp } from '../../clock.ts';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { requireFound } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findCommentPage, getComment, insertComment } from './taskComments.queries.ts';
import { lockTask, updateTaskRow } from './tasks.queries.ts';
import type { CreateTaskCommentInput, TaskComment, TaskCommentResult } from './tasks.schemas.ts';
import { emitTaskEvent, getTask } from './tasks.service.ts';

export async function listTaskComments(
  scope: CompanyScope,
  taskId: string,
  query: PageQuery,
): Promise<Page<TaskComment>> {
  await getTask(scope, taskId);
  return findCommentPage(scope, taskId, query);
}

export function createTaskComment(
  context: MemberContext,
  taskId: string,
  input: CreateTaskCommentInput,
): Promise<WriteResult<TaskCommentResult>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createTaskComment', taskId, input],
    read: async transaction => ({
      ...(await getComment(transaction, taskId, input.id)),
      task: await getTask(transaction, taskId),
    }),
    write: async transaction => {
      const storedTask = requireFound(await lockTask(transaction, taskId), `taskId ${taskId}`);
      const task = await updateTaskRow(transaction, storedTask, {
        commentCount: storedTask.commentCount + 1,
        updatedAt: getTimestamp(context.clock),
      });
      const comment = {
        id: input.id,
        taskId,
        position: task.commentCount,
        userId: context.userId,
        text: input.text,
        at: capTimestamp(context.clock, input.at),
      };
      await insertComment(transaction, comment);
      await notifyMembers(transaction, {
        type: 'task_commented',
        records: [{ id: taskId, title: task.title }],
        actorId: context.userId,
        recipients: { userIds: [task.assigneeId, task.createdBy] },
      });
      emitTaskEvent(transaction, 'task.updated', task);
      return { ...comment, task };
    },
  });
}
