import { createRouter } from '../../http/router.ts';
import { leaveBalanceRoutes } from './leaveBalances.routes.ts';
import { leaveCalendarRoutes } from './leaveCalendar.routes.ts';
import { leaveRequestRoutes } from './leaveRequests.routes.ts';

export const leaveRoutes = createRouter();

leaveRoutes.route('/', leaveBalanceRoutes);
leaveRoutes.route('/', leaveRequestRoutes);
leaveRoutes.route('/', leaveCalendarRoutes);
