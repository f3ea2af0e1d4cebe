import { z } from '@hono/zod-openapi';
import { ApiError } from './apiError.ts';
import { IdSchema } from './schemas.ts';

export const PageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  cursor: z.string().max(4096).optional(),
});
export type PageQuery = z.infer<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The cursor of a list that is ordered by `search_text`, then `id`. */
export const TextCursorSchema = z.tuple([
  z.string().refine(text => !text.includes('\0')),
  IdSchema,
]);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
  name: string,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).openapi(name);
}

/** Returns the sort key that `buildPage` encoded in `cursor`, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('malformed_request', 'cursor is not a nextCursor of this list');
  }
}

/** Builds a page from `rows`, which were selected with `limit + 1`. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = lastItem
    ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
    : null;
  return { items: rows.slice(0, limit), nextCursor };
}
