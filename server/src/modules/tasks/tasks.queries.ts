import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { PREPARED, prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { matchSearch } from '../../db/search.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { TimestampSchema } from '../../http/schemas.ts';
import { buildSearchText } from '../../text/searchText.ts';
import { TaskSchema, type Task, type TaskQuery } from './tasks.schemas.ts';

const TASK_COLUMNS = TaskSchema.keyof().options;
const IS_OPEN = sql<boolean>`status in ('todo', 'in_progress')`;
const TaskCursorSchema = z.object({ updatedAt: TimestampSchema, sequence: z.int() });

type TaskValues = Omit<Task, 'id' | 'companyId' | 'sequence' | 'revision'>;

function selectTasks({ db, companyId }: CompanyScope) {
  return db.selectFrom('tasks').select(TASK_COLUMNS).where('companyId', '=', companyId);
}

/**
 * Lists tasks newest first, an order that writes cannot change while a client is paging. Done and
 * cancelled tasks are listed by their last change instead.
 */
export async function findTaskPage(scope: CompanyScope, query: TaskQuery): Promise<Page<Task>> {
  const { status, assigneeId, limit } = query;
  const lastKey = decodeCursor(query.cursor, TaskCursorSchema);
  const isClosedList = status === 'done' || status === 'cancelled';
  let select = selectTasks(scope)
    .where(matchSearch('searchText', query.search))
    .orderBy(isClosedList ? sql`updated_at desc, sequence desc` : sql`sequence desc`)
    .limit(limit + 1)
    .$if(!query.search, builder => builder.modifyEnd(PREPARED));
  if (status) {
    select = select.where(status === 'open' ? IS_OPEN : sql<boolean>`status = ${sql.lit(status)}`);
  }
  if (assigneeId) {
    select = select.where('assigneeId', '=', assigneeId);
  }
  if (lastKey) {
    select = select.where(
      isClosedList
        ? sql<boolean>`(updated_at, sequence) < (${new Date(lastKey.updatedAt)}, ${lastKey.sequence})`
        : sql<boolean>`sequence < ${lastKey.sequence}`,
    );
  }
  const getSortKey = ({ updatedAt, sequence }: Task) => ({ updatedAt, sequence });
  return buildPage(await select.execute(), limit, getSortKey);
}

export function findTask(scope: CompanyScope, taskId: string): Promise<Task | undefined> {
  return selectTasks(scope).where('id', '=', taskId).executeTakeFirst();
}

export function lockTask(scope: CompanyScope, taskId: string): Promise<Task | undefined> {
  return selectTasks(scope).where('id', '=', taskId).forNoKeyUpdate().executeTakeFirst();
}

export async function countOpenTasks(
  { db, companyId }: CompanyScope,
  assigneeId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where('assigneeId', '=', assigneeId)
    .where(IS_OPEN)
    .executeTakeFirstOrThrow();
  return count;
}

type DueTask = Pick<Task, 'id' | 'companyId' | 'title' | 'assigneeId' | 'dueDate'>;

/** Finds every company's open, assigned tasks that are due within a day of `date`. */
export function findTasksDueAround(
  db: Database,
  date: string,
): Promise<(DueTask & { timeZone: string })[]> {
  return db
    .selectFrom('tasks')
    .innerJoin('companies', 'companies.id', 'tasks.companyId')
    .select(['tasks.id', 'companyId', 'title', 'assigneeId', 'dueDate', 'timeZone'])
    .where(IS_OPEN)
    .where('assigneeId', 'is not', null)
    .where(sql<boolean>`due_date between ${date}::date - 1 and ${date}::date + 1`)
    .execute();
}

type TaskRow = TaskValues & { id: string; companyId: string; searchText: string };

const runTaskInsert = prepareStatement((db, row: Placeholders<TaskRow>) =>
  db.insertInto('tasks').values(row).returning(TASK_COLUMNS).compile(),
);

export async function insertTask(
  { db, companyId }: CompanyScope,
  id: string,
  values: TaskValues,
): Promise<Task> {
  const searchText = buildSearchText(values.title, values.description);
  const [task] = await runTaskInsert(db, { id, companyId, searchText, ...values });
  return task as Task;
}

function buildTaskUpdate({ db, companyId }: CompanyScope) {
  return db
    .updateTable('tasks')
    .set('revision', sql`revision + 1`)
    .where('companyId', '=', companyId)
    .returning(TASK_COLUMNS);
}

export function updateTaskRow(
  scope: CompanyScope,
  task: Task,
  changes: Partial<TaskValues>,
): Promise<Task> {
  const { title, description } = { ...task, ...changes };
  return buildTaskUpdate(scope)
    .set({ ...changes, searchText: buildSearchText(title, description) })
    .where('id', '=', task.id)
    .executeTakeFirstOrThrow();
}

export function updateOpenTasksOfAssignee(
  scope: CompanyScope,
  assigneeId: string,
  changes: Pick<Task, 'assigneeId' | 'updatedAt'>,
): Promise<Task[]> {
  return buildTaskUpdate(scope)
    .set(changes)
    .where('assigneeId', '=', assigneeId)
    .where(IS_OPEN)
    .execute();
}
