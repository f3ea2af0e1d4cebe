import { createSpreadsheetResponse } from '../../documents/spreadsheet.ts';
import { defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getCurrentAccount } from '../finance/finance.service.ts';
import { PDF_RESPONSES, SPREADSHEET_RESPONSES, STATEMENT_RESPONSES } from './exportResponses.ts';
import {
  DocumentQuerySchema,
  SpreadsheetQuerySchema,
  StatementExportQuerySchema,
} from './exports.schemas.ts';
import {
  buildBalanceTable,
  buildStatementTable,
  exportReceipt,
  exportStatementPdf,
} from './financeExports.service.ts';

export const financeExportRoutes = createRouter();

financeExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/accounts',
    operationId: 'exportBalances',
    tags: ['Exports'],
    access: 'finance',
    request: { query: SpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  c =>
    createSpreadsheetResponse(c.var.member, buildBalanceTable(c.var.member), c.req.valid('query')),
);

financeExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/accounts/{id}/statement',
    operationId: 'exportStatement',
    tags: ['Exports'],
    access: 'finance',
    request: { params: IdParamsSchema, query: StatementExportQuerySchema },
    responses: STATEMENT_RESPONSES,
  }),
  async c => {
    const { member } = c.var;
    const { format, locale, ...period } = c.req.valid('query');
    const account = await getCurrentAccount(member, c.req.valid('param').id);
    return format === 'pdf'
      ? exportStatementPdf(member, account, period, locale)
      : createSpreadsheetResponse(member, buildStatementTable(member, account, period), {
          format,
          locale,
        });
  },
);

financeExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/entries/{id}/receipt',
    operationId: 'exportReceipt',
    tags: ['Exports'],
    access: 'finance',
    request: { params: IdParamsSchema, query: DocumentQuerySchema },
    responses: PDF_RESPONSES,
  }),
  c => exportReceipt(c.var.member, c.req.valid('param').id, c.req.valid('query').locale),
);
