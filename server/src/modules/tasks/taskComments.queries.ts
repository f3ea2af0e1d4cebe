import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { TaskCommentSchema, type TaskComment } from './tasks.schemas.ts';

const COMMENT_COLUMNS = TaskCommentSchema.keyof().options;

function selectComments({ db, companyId }: CompanyScope, taskId: string) {
  return db
    .selectFrom('taskComments')
    .select(COMMENT_COLUMNS)
    .where('companyId', '=', companyId)
    .where('taskId', '=', taskId);
}

/** Lists a task's comments, the newest first. */
export async function findCommentPage(
  scope: CompanyScope,
  taskId: string,
  query: PageQuery,
): Promise<Page<TaskComment>> {
  const lastPosition = decodeCursor(query.cursor, z.int32());
  let select = selectComments(scope, taskId)
    .orderBy('position', 'desc')
    .limit(query.limit + 1);
  if (lastPosition) {
    select = select.where('position', '<', lastPosition);
  }
  return buildPage(await select.execute(), query.limit, comment => comment.position);
}

export function getComment(scope: CompanyScope, taskId: string, id: string): Promise<TaskComment> {
  return selectComments(scope, taskId).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function insertComment(
  { db, companyId }: CompanyScope,
  comment: TaskComment,
): Promise<void> {
  await db
    .insertInto('taskComments')
    .values({ ...comment, companyId })
    .execute();
}
