import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../http/schemas.ts';
import { DocumentSchema } from '../archive/archive.schemas.ts';
import { CurrentAccountSchema } from '../finance/finance.schemas.ts';
import { FormTemplateSchema } from '../forms/forms.schemas.ts';
import { StockItemSchema } from '../stock/stock.schemas.ts';
import { TaskSchema } from '../tasks/tasks.schemas.ts';

export const MAX_GROUP_SIZE = 25;

export const SearchQuerySchema = z.object({ query: createTextSchema(200) });

export const SearchResultsSchema = z
  .object({
    items: z.array(StockItemSchema).max(MAX_GROUP_SIZE),
    tasks: z.array(TaskSchema).max(MAX_GROUP_SIZE),
    accounts: z.array(CurrentAccountSchema).max(MAX_GROUP_SIZE).describe('Empty for staff.'),
    templates: z.array(FormTemplateSchema).max(MAX_GROUP_SIZE),
    documents: z.array(DocumentSchema).max(MAX_GROUP_SIZE),
  })
  .openapi('SearchResults');
export type SearchResults = z.infer<typeof SearchResultsSchema>;
