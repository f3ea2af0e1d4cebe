import { createRouter } from '../../http/router.ts';

export const leaveRoutes = createRouter();
