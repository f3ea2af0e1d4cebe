import { z } from '@hono/zod-openapi';
import { StockItemSchema } from '../modules/stock/stock.schemas.ts';
import { TaskSchema } from '../modules/tasks/tasks.schemas.ts';

/** The OpenAPI tags whose queries a client can be told to refetch. */
const RefetchTagSchema = z.enum([
  'Archive',
  'Company',
  'Finance',
  'Forms',
  'Leave',
  'Members',
  'Notifications',
  'Stock',
  'Tasks',
]);

export const RealtimeEventSchema = z
  .union([
    z.object({ name: z.literal('stock.changed'), payload: StockItemSchema }),
    z.object({ name: z.enum(['task.created', 'task.updated']), payload: TaskSchema }),
    z.object({ name: z.literal('refetch'), payload: z.object({ tag: RefetchTagSchema }) }),
  ])
  .openapi('RealtimeEvent');
export type RealtimeEvent = z.infer<typeof RealtimeEventSchema>;
