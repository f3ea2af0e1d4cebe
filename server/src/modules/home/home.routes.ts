import { createRouter } from '../../http/router.ts';

export const homeRoutes = createRouter();
