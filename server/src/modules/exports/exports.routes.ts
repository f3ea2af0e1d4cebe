import { createRouter } from '../../http/router.ts';

export const exportRoutes = createRouter();
