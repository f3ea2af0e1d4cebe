import { createRouter } from '../../http/router.ts';

export const importRoutes = createRouter();
