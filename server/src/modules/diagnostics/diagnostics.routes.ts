import { getClientAddress } from '../../http/clientAddress.ts';
import { defineJsonBody, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { CrashReportSchema } from './diagnostics.schemas.ts';
import { recordCrashReport } from './diagnostics.service.ts';

export const diagnosticsRoutes = createRouter();

diagnosticsRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/diagnostics',
    operationId: 'createCrashReport',
    access: 'public',
    request: { body: defineJsonBody(CrashReportSchema) },
    responses: { 204: { description: 'Recorded' } },
  }),
  async c => {
    await recordCrashReport(c.var.app, c.req.valid('json'), getClientAddress(c));
    return c.body(null, 204);
  },
);
