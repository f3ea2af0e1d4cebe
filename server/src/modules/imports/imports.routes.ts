import { createSpreadsheetResponse } from '../../documents/spreadsheet.ts';
import type { ExportTable } from '../../documents/table.ts';
import { defineMultipartBody } from '../../http/multipart.ts';
import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { SPREADSHEET_RESPONSES } from '../exports/exportResponses.ts';
import { SpreadsheetQuerySchema } from '../exports/exports.schemas.ts';
import { accountImporter } from './accountImporter.ts';
import type { Importer } from './importer.ts';
import {
  AccountImportReportSchema,
  ImportQuerySchema,
  StockImportQuerySchema,
  StockImportReportSchema,
} from './imports.schemas.ts';
import { importFile } from './imports.service.ts';
import { stockImporter } from './stockImporter.ts';

function buildTemplate({ name, fields }: Importer<unknown, unknown>): ExportTable {
  return {
    name,
    columns: fields.map(({ headers }) => ({ header: headers[0], width: 24 })),
    rowPages: [],
  };
}

export const importRoutes = createRouter();

importRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/imports/stock-items',
    operationId: 'importStockItems',
    tags: ['Imports'],
    access: 'admin',
    request: { query: StockImportQuerySchema, body: defineMultipartBody() },
    responses: { 200: defineJsonResponse(StockImportReportSchema) },
  }),
  async c =>
    c.json(
      await importFile(c.var.member, stockImporter, c.env.incoming, c.req.valid('query')),
      200,
    ),
);

importRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/imports/stock-items/template',
    operationId: 'downloadStockImportTemplate',
    tags: ['Imports'],
    access: 'admin',
    request: { query: SpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  c => createSpreadsheetResponse(c.var.member, buildTemplate(stockImporter), c.req.valid('query')),
);

importRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/imports/accounts',
    operationId: 'importAccounts',
    tags: ['Imports'],
    access: 'finance',
    request: { query: ImportQuerySchema, body: defineMultipartBody() },
    responses: { 200: defineJsonResponse(AccountImportReportSchema) },
  }),
  async c =>
    c.json(
      await importFile(c.var.member, accountImporter, c.env.incoming, c.req.valid('query')),
      200,
    ),
);

importRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/imports/accounts/template',
    operationId: 'downloadAccountImportTemplate',
    tags: ['Imports'],
    access: 'finance',
    request: { query: SpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  c =>
    createSpreadsheetResponse(c.var.member, buildTemplate(accountImporter), c.req.valid('query')),
);
