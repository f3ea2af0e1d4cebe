import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createOptionalTextSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
} from '../../http/schemas.ts';

const PrioritySchema = z.enum(['low', 'normal', 'high']).openapi('TaskPriority');
const StatusSchema = z.enum(['todo', 'in_progress', 'done', 'cancelled']).openapi('TaskStatus');

export const TaskSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    sequence: z.int().describe('Increases with each created task.'),
    title: z.string(),
    description: z.string().nullable(),
    assigneeId: IdSchema.nullable(),
    dueDate: DateSchema.nullable(),
    priority: PrioritySchema,
    status: StatusSchema,
    commentCount: z.int(),
    revision: z.int(),
    createdBy: IdSchema,
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  })
  .openapi('Task');
export type Task = z.infer<typeof TaskSchema>;

export const TaskPageSchema = createPageSchema(TaskSchema, 'TaskPage');

export const TaskQuerySchema = PageQuerySchema.extend({
  search: SearchSchema,
  status: z.enum([...StatusSchema.options, 'open']).optional(),
  assigneeId: IdSchema.optional(),
});
export type TaskQuery = z.infer<typeof TaskQuerySchema>;

const taskFields = {
  title: createTextSchema(120),
  description: createOptionalTextSchema(5000),
  assigneeId: IdSchema.nullish(),
  dueDate: DateSchema.nullish(),
  priority: PrioritySchema.optional(),
};

export const CreateTaskInputSchema = z
  .object({ id: IdSchema, ...taskFields, at: TimestampSchema.optional() })
  .openapi('CreateTaskInput');
export type CreateTaskInput = z.infer<typeof CreateTaskInputSchema>;

export const UpdateTaskInputSchema = z
  .object({ ...taskFields, status: StatusSchema, mutationId: IdSchema })
  .partial()
  .openapi('UpdateTaskInput');
export type UpdateTaskInput = z.infer<typeof UpdateTaskInputSchema>;

export const TaskCommentSchema = z
  .object({
    id: IdSchema,
    taskId: IdSchema,
    position: z.int().describe("1 for the task's first comment."),
    userId: IdSchema,
    text: z.string(),
    at: TimestampSchema,
  })
  .openapi('TaskComment');
export type TaskComment = z.infer<typeof TaskCommentSchema>;

export const TaskCommentPageSchema = createPageSchema(TaskCommentSchema, 'TaskCommentPage');

export const TaskCommentResultSchema = z
  .object({ ...TaskCommentSchema.shape, task: TaskSchema })
  .openapi('TaskCommentResult');
export type TaskCommentResult = z.infer<typeof TaskCommentResultSchema>;

export const CreateTaskCommentInputSchema = z
  .object({ id: IdSchema, text: createTextSchema(2000), at: TimestampSchema.optional() })
  .openapi('CreateTaskCommentInput');
export type CreateTaskCommentInput = z.infer<typeof CreateTaskCommentInputSchema>;
