import { createRouter } from '../../http/router.ts';
import { formSubmissionRoutes } from './formSubmissions.routes.ts';
import { formTemplateRoutes } from './formTemplates.routes.ts';

export const formRoutes = createRouter();

formRoutes.route('/', formTemplateRoutes);
formRoutes.route('/', formSubmissionRoutes);
