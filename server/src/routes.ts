import { createRouter, type Router } from './http/router.ts';
import { authRoutes } from './modules/auth/auth.routes.ts';
import { companyRoutes } from './modules/company/company.routes.ts';
import { healthRoutes } from './modules/health/health.routes.ts';
import { memberRoutes } from './modules/members/members.routes.ts';
import { notificationRoutes } from './modules/notifications/notifications.routes.ts';
import { stockRoutes } from './modules/stock/stock.routes.ts';
import { taskRoutes } from './modules/tasks/tasks.routes.ts';
import { userRoutes } from './modules/users/users.routes.ts';

const MODULE_ROUTERS = [
  authRoutes,
  companyRoutes,
  healthRoutes,
  memberRoutes,
  notificationRoutes,
  stockRoutes,
  taskRoutes,
  userRoutes,
];

export function createApiRouter(): Router {
  const router = createRouter();
  MODULE_ROUTERS.forEach(moduleRouter => router.route('/', moduleRouter));
  return router;
}
