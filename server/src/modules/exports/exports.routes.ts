import { createSpreadsheetResponse } from '../../documents/spreadsheet.ts';
import { createFileResponse } from '../../http/fileResponse.ts';
import { defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getCompanyDownload } from './companyExport.service.ts';
import { PDF_RESPONSES, SPREADSHEET_RESPONSES, ZIP_RESPONSES } from './exportResponses.ts';
import { DocumentQuerySchema, PeriodSpreadsheetQuerySchema } from './exports.schemas.ts';
import { financeExportRoutes } from './financeExports.routes.ts';
import { buildSubmissionTable, exportSubmissionPdf } from './formExports.service.ts';
import { buildLeaveTable } from './leaveExports.service.ts';
import { stockExportRoutes } from './stockExports.routes.ts';

export const exportRoutes = createRouter();

exportRoutes.route('/', stockExportRoutes);
exportRoutes.route('/', financeExportRoutes);

exportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/templates/{id}/submissions',
    operationId: 'exportFormSubmissions',
    tags: ['Exports'],
    access: 'member',
    request: { params: IdParamsSchema, query: PeriodSpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  async c => {
    const query = c.req.valid('query');
    const table = await buildSubmissionTable(c.var.member, c.req.valid('param').id, query);
    return createSpreadsheetResponse(c.var.member, table, query);
  },
);

exportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/submissions/{id}',
    operationId: 'exportFormSubmission',
    tags: ['Exports'],
    access: 'member',
    request: { params: IdParamsSchema, query: DocumentQuerySchema },
    responses: PDF_RESPONSES,
  }),
  c => exportSubmissionPdf(c.var.member, c.req.valid('param').id, c.req.valid('query').locale),
);

exportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/leave',
    operationId: 'exportLeave',
    tags: ['Exports'],
    access: 'member',
    request: { query: PeriodSpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  async c => {
    const query = c.req.valid('query');
    return createSpreadsheetResponse(
      c.var.member,
      await buildLeaveTable(c.var.member, query),
      query,
    );
  },
);

exportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/company',
    operationId: 'exportCompany',
    tags: ['Exports'],
    access: 'admin',
    responses: ZIP_RESPONSES,
  }),
  c => createFileResponse(getCompanyDownload(c.var.member)),
);
