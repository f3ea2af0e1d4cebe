import { createRouter } from '../../http/router.ts';

export const linkRoutes = createRouter();
