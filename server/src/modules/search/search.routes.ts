import { createRouter } from '../../http/router.ts';

export const searchRoutes = createRouter();
