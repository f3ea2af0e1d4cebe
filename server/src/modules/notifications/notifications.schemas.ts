import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';

const NotificationSchema = z
  .object({
    id: IdSchema,
    sequence: z.int().describe('Increases with each notification.'),
    type: z.enum([
      'task_assigned',
      'task_commented',
      'task_due',
      'leave_requested',
      'leave_approved',
      'leave_rejected',
      'leave_cancelled',
      'stock_low',
      'document_expiring',
    ]),
    recordId: IdSchema,
    title: z.string().describe("The record's name. For leave, its ISO 8601 date interval."),
    actorId: IdSchema.nullable(),
    isRead: z.boolean(),
    at: TimestampSchema,
  })
  .openapi('Notification');
export type Notification = z.infer<typeof NotificationSchema>;

export const NotificationPageSchema = createPageSchema(NotificationSchema, 'NotificationPage');

export const UnreadCountSchema = z.object({ unreadCount: z.int() }).openapi('UnreadCount');

export const MarkNotificationsReadInputSchema = z
  .object({ throughSequence: z.int().min(0) })
  .openapi('MarkNotificationsReadInput');
