import { createSpreadsheetResponse } from '../../documents/spreadsheet.ts';
import { defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { PDF_RESPONSES, SPREADSHEET_RESPONSES } from './exportResponses.ts';
import {
  LabelQuerySchema,
  MovementExportQuerySchema,
  SpreadsheetQuerySchema,
} from './exports.schemas.ts';
import { buildItemTable, buildMovementTable, exportLabels } from './stockExports.service.ts';

export const stockExportRoutes = createRouter();

stockExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/stock-items',
    operationId: 'exportStockItems',
    tags: ['Exports'],
    access: 'member',
    request: { query: SpreadsheetQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  c => createSpreadsheetResponse(c.var.member, buildItemTable(c.var.member), c.req.valid('query')),
);

stockExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/stock-movements',
    operationId: 'exportStockMovements',
    tags: ['Exports'],
    access: 'member',
    request: { query: MovementExportQuerySchema },
    responses: SPREADSHEET_RESPONSES,
  }),
  async c => {
    const query = c.req.valid('query');
    return createSpreadsheetResponse(
      c.var.member,
      await buildMovementTable(c.var.member, query),
      query,
    );
  },
);

stockExportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/exports/stock-labels',
    operationId: 'exportStockLabels',
    tags: ['Exports'],
    access: 'member',
    request: { query: LabelQuerySchema },
    responses: PDF_RESPONSES,
  }),
  c => exportLabels(c.var.member, c.req.valid('query')),
);
