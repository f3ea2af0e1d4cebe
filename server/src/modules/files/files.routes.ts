import { createRouter } from '../../http/router.ts';

export const fileRoutes = createRouter();
