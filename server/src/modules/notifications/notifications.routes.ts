import { PageQuerySchema } from '../../http/pagination.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { countUnreadNotifications, findNotificationPage } from './notifications.queries.ts';
import {
  MarkNotificationsReadInputSchema,
  NotificationPageSchema,
  UnreadCountSchema,
} from './notifications.schemas.ts';
import { markNotificationsRead } from './notifications.service.ts';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    tags: ['Notifications'],
    access: 'member',
    request: { query: PageQuerySchema },
    responses: { 200: defineJsonResponse(NotificationPageSchema) },
  }),
  async c => c.json(await findNotificationPage(c.var.member, c.req.valid('query')), 200),
);

notificationRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    tags: ['Notifications'],
    access: 'member',
    responses: { 200: defineJsonResponse(UnreadCountSchema) },
  }),
  async c => c.json(await countUnreadNotifications(c.var.member), 200),
);

notificationRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    tags: ['Notifications'],
    access: 'member',
    request: { body: defineJsonBody(MarkNotificationsReadInputSchema) },
    responses: { 204: { description: 'Marked as read' } },
  }),
  async c => {
    await markNotificationsRead(c.var.member, c.req.valid('json').throughSequence);
    return c.body(null, 204);
  },
);
