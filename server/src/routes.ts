import { createRouter, type Router } from './http/router.ts';
import { archiveRoutes } from './modules/archive/archive.routes.ts';
import { authRoutes } from './modules/auth/auth.routes.ts';
import { companyRoutes } from './modules/company/company.routes.ts';
import { diagnosticsRoutes } from './modules/diagnostics/diagnostics.routes.ts';
import { exportRoutes } from './modules/exports/exports.routes.ts';
import { fileRoutes } from './modules/files/files.routes.ts';
import { financeRoutes } from './modules/finance/finance.routes.ts';
import { formRoutes } from './modules/forms/forms.routes.ts';
import { healthRoutes } from './modules/health/health.routes.ts';
import { homeRoutes } from './modules/home/home.routes.ts';
import { importRoutes } from './modules/imports/imports.routes.ts';
import { inviteRoutes } from './modules/invites/invites.routes.ts';
import { leaveRoutes } from './modules/leave/leave.routes.ts';
import { linkRoutes } from './modules/links/links.routes.ts';
import { memberRoutes } from './modules/members/members.routes.ts';
import { notificationRoutes } from './modules/notifications/notifications.routes.ts';
import { passkeyRoutes } from './modules/passkeys/passkeys.routes.ts';
import { searchRoutes } from './modules/search/search.routes.ts';
import { stockRoutes } from './modules/stock/stock.routes.ts';
import { taskRoutes } from './modules/tasks/tasks.routes.ts';
import { userRoutes } from './modules/users/users.routes.ts';

const MODULE_ROUTERS = [
  archiveRoutes,
  authRoutes,
  companyRoutes,
  diagnosticsRoutes,
  exportRoutes,
  fileRoutes,
  financeRoutes,
  formRoutes,
  healthRoutes,
  homeRoutes,
  importRoutes,
  inviteRoutes,
  leaveRoutes,
  linkRoutes,
  memberRoutes,
  notificationRoutes,
  passkeyRoutes,
  searchRoutes,
  stockRoutes,
  taskRoutes,
  userRoutes,
];

export function createApiRouter(): Router {
  const router = createRouter();
  MODULE_ROUTERS.forEach(moduleRouter => router.route('/', moduleRouter));
  return router;
}
