import { createRouter } from '../../http/router.ts';
import { stockExportRoutes } from './stockExports.routes.ts';

export const exportRoutes = createRouter();

exportRoutes.route('/', stockExportRoutes);
