import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import { writeInBatches } from '../../db/batches.ts';
import { buildBarcodeKey, buildSkuKey } from './stock.rules.ts';
import type { StockItem, StockMovement } from './stock.schemas.ts';
import { buildLookupColumns, ITEM_COLUMNS, rethrowDuplicateError } from './stockItems.queries.ts';

const UPDATED_COLUMNS = [
  'name',
  'barcode',
  'barcodeKey',
  'unit',
  'quantity',
  'minQuantity',
  'searchText',
  'revision',
  'updatedAt',
] as const;

/** Lists the items, archived ones too, that have one of the codes. A transaction locks them. */
export function findItemsByCodes(
  { db, companyId }: CompanyScope,
  { skus, barcodes }: { skus: string[]; barcodes: string[] },
): Promise<StockItem[]> {
  return db
    .selectFrom('stockItems')
    .select(ITEM_COLUMNS)
    .where('companyId', '=', companyId)
    .where(
      sql<boolean>`(sku_key = any(${skus.map(buildSkuKey)}) or barcode_key = any(${barcodes.map(buildBarcodeKey)}))`,
    )
    .$if(db.isTransaction, select => select.forNoKeyUpdate())
    .execute();
}

export function findZeroPaddedSkus({
  db,
  companyId,
}: CompanyScope): Promise<Pick<StockItem, 'sku' | 'name'>[]> {
  return db
    .selectFrom('stockItems')
    .select(['sku', 'name'])
    .where('companyId', '=', companyId)
    .where('skuKey', 'like', '0%')
    .execute();
}

export async function upsertItems({ db }: CompanyScope, items: StockItem[]): Promise<void> {
  await writeInBatches(db, items, batch =>
    db
      .insertInto('stockItems')
      .values(batch.map(item => ({ ...item, ...buildLookupColumns(item) })))
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(
            Object.fromEntries(
              UPDATED_COLUMNS.map(column => [column, sql.ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute()
      .catch(rethrowDuplicateError),
  );
}

export async function insertMovements(
  { db, companyId }: CompanyScope,
  movements: StockMovement[],
): Promise<void> {
  await writeInBatches(db, movements, batch =>
    db
      .insertInto('stockMovements')
      .values(batch.map(movement => ({ ...movement, companyId })))
      .execute(),
  );
}
