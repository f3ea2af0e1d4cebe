import { createRouter } from '../../http/router.ts';

export const archiveRoutes = createRouter();
