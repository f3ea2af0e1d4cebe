import { createRouter } from '../../http/router.ts';

export const passkeyRoutes = createRouter();
