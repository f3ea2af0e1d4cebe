import { createRouter } from '../../http/router.ts';

export const financeRoutes = createRouter();
