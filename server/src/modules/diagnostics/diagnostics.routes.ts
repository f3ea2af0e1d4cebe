import { createRouter } from '../../http/router.ts';

export const diagnosticsRoutes = createRouter();
