import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import { isConstraintViolation } from '../../db/databaseErrors.ts';
import { PREPARED, prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { matchSearch } from '../../db/search.ts';
import { createFieldError } from '../../http/apiError.ts';
import { buildPage, decodeCursor, TextCursorSchema, type Page } from '../../http/pagination.ts';
import { buildSearchText } from '../../text/searchText.ts';
import { buildBarcodeKey, buildSkuKey } from './stock.rules.ts';
import { StockItemSchema, type StockItem, type StockItemQuery } from './stock.schemas.ts';

export const ITEM_COLUMNS = StockItemSchema.keyof().options;

type ItemValues = Omit<StockItem, 'id' | 'companyId' | 'quantity' | 'revision'>;

export function buildLookupColumns({
  name,
  sku,
  barcode,
}: Pick<StockItem, 'name' | 'sku' | 'barcode'>): {
  skuKey: string;
  barcodeKey: string | null;
  searchText: string;
} {
  const barcodeKey = barcode && buildBarcodeKey(barcode);
  return {
    skuKey: buildSkuKey(sku),
    barcodeKey,
    searchText: buildSearchText(name, sku, barcodeKey),
  };
}

export function rethrowDuplicateError(error: unknown): never {
  if (isConstraintViolation(error, 'stock_items_sku_unique')) {
    throw createFieldError('sku_taken', 'sku', 'sku belongs to another item');
  }
  if (isConstraintViolation(error, 'stock_items_barcode_unique')) {
    throw createFieldError('barcode_taken', 'barcode', 'barcode belongs to another item');
  }
  throw error;
}

function selectItems({ db, companyId }: CompanyScope) {
  return db.selectFrom('stockItems').select(ITEM_COLUMNS).where('companyId', '=', companyId);
}

export async function findItemPage(
  scope: CompanyScope,
  query: StockItemQuery,
): Promise<Page<StockItem>> {
  const lastKey = decodeCursor(query.cursor, TextCursorSchema);
  let select = selectItems(scope)
    .where(matchSearch('searchText', query.search))
    .orderBy('searchText')
    .orderBy('id')
    .limit(query.limit + 1)
    .$if(!query.search, builder => builder.modifyEnd(PREPARED));
  if (!query.includeArchived) {
    select = select.where('archived', '=', false);
  }
  if (lastKey) {
    select = select.where(sql<boolean>`(search_text, id) > (${sql.join(lastKey)})`);
  }
  const getSortKey = (item: StockItem) => [buildLookupColumns(item).searchText, item.id];
  return buildPage(await select.execute(), query.limit, getSortKey);
}

export function findItem(scope: CompanyScope, itemId: string): Promise<StockItem | undefined> {
  return selectItems(scope).where('id', '=', itemId).executeTakeFirst();
}

const runItemLock = prepareStatement((db, key: Placeholders<Pick<StockItem, 'companyId' | 'id'>>) =>
  db
    .selectFrom('stockItems')
    .select(ITEM_COLUMNS)
    .where(eb => eb.and(key))
    .forNoKeyUpdate()
    .compile(),
);

export async function lockItem(
  { db, companyId }: CompanyScope,
  itemId: string,
): Promise<StockItem | undefined> {
  const [item] = await runItemLock(db, { companyId, id: itemId });
  return item;
}

export async function countLowStockItems({ db, companyId }: CompanyScope): Promise<number> {
  const { count } = await db
    .selectFrom('stockItems')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where('archived', '=', false)
    .whereRef('quantity', '<=', 'minQuantity')
    .executeTakeFirstOrThrow();
  return count;
}

export function insertItem(
  { db, companyId }: CompanyScope,
  id: string,
  values: ItemValues,
): Promise<StockItem> {
  return db
    .insertInto('stockItems')
    .values({ id, companyId, ...values, ...buildLookupColumns(values) })
    .returning(ITEM_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateError);
}

export function updateItem(
  { db, companyId }: CompanyScope,
  itemId: string,
  values: ItemValues,
): Promise<StockItem> {
  return db
    .updateTable('stockItems')
    .set({ ...values, ...buildLookupColumns(values), revision: sql`revision + 1` })
    .where('companyId', '=', companyId)
    .where('id', '=', itemId)
    .returning(ITEM_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateError);
}
