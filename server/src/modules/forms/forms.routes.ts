import { createRouter } from '../../http/router.ts';

export const formRoutes = createRouter();
