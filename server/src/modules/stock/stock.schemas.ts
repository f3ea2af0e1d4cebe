import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  BooleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { formatThousandths, parseThousandths } from './stock.rules.ts';

const QuantitySchema = z
  .string()
  .max(13)
  .regex(/^\d{1,9}(\.\d{1,3})?$/, 'must be a decimal string of up to 9 digits and 3 decimals')
  .overwrite(quantity => formatThousandths(parseThousandths(quantity)));

const MovementTypeSchema = z.enum(['receive', 'issue', 'adjust']).openapi('StockMovementType');

export const StockItemSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    name: z.string(),
    sku: z.string(),
    barcode: z.string().nullable(),
    unit: z.string(),
    quantity: z.string(),
    minQuantity: z.string(),
    archived: z.boolean(),
    revision: z.int(),
    updatedAt: TimestampSchema,
  })
  .openapi('StockItem');
export type StockItem = z.infer<typeof StockItemSchema>;

export const StockItemPageSchema = createPageSchema(StockItemSchema, 'StockItemPage');

export const StockItemQuerySchema = PageQuerySchema.extend({
  search: SearchSchema,
  includeArchived: BooleanQuerySchema.optional(),
});
export type StockItemQuery = z.infer<typeof StockItemQuerySchema>;

const itemFields = {
  name: createTextSchema(120),
  sku: createTextSchema(64),
  barcode: createOptionalTextSchema(100),
  unit: createTextSchema(20),
  minQuantity: QuantitySchema,
};

export const CreateStockItemInputSchema = z
  .object({
    id: IdSchema,
    ...itemFields,
    minQuantity: QuantitySchema.default('0'),
    quantity: QuantitySchema.default('0').describe('Stored as a receive movement.'),
  })
  .openapi('CreateStockItemInput');
export type CreateStockItemInput = z.infer<typeof CreateStockItemInputSchema>;

export const UpdateStockItemInputSchema = z
  .object({ ...itemFields, archived: z.boolean(), mutationId: IdSchema })
  .partial()
  .openapi('UpdateStockItemInput');
export type UpdateStockItemInput = z.infer<typeof UpdateStockItemInputSchema>;

export const StockMovementSchema = z
  .object({
    id: IdSchema,
    itemId: IdSchema,
    itemRevision: z.int().describe('The item revision that this movement produced.'),
    type: MovementTypeSchema,
    quantity: z.string().describe('For adjust, the signed difference.'),
    resultingQuantity: z.string(),
    note: z.string().nullable(),
    userId: IdSchema,
    at: TimestampSchema,
  })
  .openapi('StockMovement');
export type StockMovement = z.infer<typeof StockMovementSchema>;

export const StockMovementPageSchema = createPageSchema(StockMovementSchema, 'StockMovementPage');

export const StockMovementResultSchema = z
  .object({ ...StockMovementSchema.shape, item: StockItemSchema })
  .openapi('StockMovementResult');
export type StockMovementResult = z.infer<typeof StockMovementResultSchema>;

export const CreateStockMovementInputSchema = z
  .object({
    id: IdSchema,
    type: MovementTypeSchema,
    quantity: QuantitySchema.describe('For adjust, the counted quantity.'),
    expectedQuantity: QuantitySchema.optional().describe('For adjust, the quantity the user saw.'),
    note: createOptionalTextSchema(500),
    at: TimestampSchema.optional(),
  })
  .refine(input => input.type === 'adjust' || input.quantity !== '0', {
    path: ['quantity'],
    message: 'must be greater than 0 for receive and issue',
  })
  .openapi('CreateStockMovementInput');
export type CreateStockMovementInput = z.infer<typeof CreateStockMovementInputSchema>;
