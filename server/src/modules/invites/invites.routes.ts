import { createRouter } from '../../http/router.ts';

export const inviteRoutes = createRouter();
