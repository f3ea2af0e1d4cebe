import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { matchPeriod, type Period } from '../../db/period.ts';
import {
  buildPage,
  decodeCursor,
  TextCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { StockItem, StockMovement } from './stock.schemas.ts';

const HistoryCursorSchema = z.tuple([TextCursorSchema, z.int32()]);

export interface HistoryFilter extends Period {
  itemId?: string;
}

type HistoryRow = Omit<StockMovement, 'id'> &
  Pick<StockItem, 'name' | 'sku' | 'unit'> & { searchText: string };

/** Lists the movements of all items, archived ones too: by item name, then as they were applied. */
export async function findStockHistoryPage(
  { db, companyId, company }: MemberContext,
  query: PageQuery & HistoryFilter,
): Promise<Page<HistoryRow>> {
  const [itemKey, lastRevision = 0] = decodeCursor(query.cursor, HistoryCursorSchema) ?? [];
  let select = db
    .selectFrom('stockItems as item')
    // The lateral join reads each item's movements from their index, so no page sorts them all.
    .innerJoinLateral(
      builder =>
        builder
          .selectFrom('stockMovements')
          .select([
            'itemId',
            'itemRevision',
            'type',
            'quantity',
            'resultingQuantity',
            'note',
            'userId',
            'at',
          ])
          .whereRef('itemId', '=', 'item.id')
          .where(
            'itemRevision',
            '>',
            sql<number>`case when item.id = ${itemKey?.[1] ?? null} then ${lastRevision}::integer else 0 end`,
          )
          .where(matchPeriod('at', query, company.timeZone))
          .orderBy('itemRevision')
          .limit(query.limit + 1)
          .as('movement'),
      join => join.onTrue(),
    )
    .selectAll('movement')
    .select(['item.name', 'item.sku', 'item.unit', 'item.searchText'])
    .where('item.companyId', '=', companyId)
    .orderBy('item.searchText')
    .orderBy('item.id')
    .orderBy('movement.itemRevision')
    .limit(query.limit + 1);
  if (query.itemId) {
    select = select.where('item.id', '=', query.itemId);
  }
  if (itemKey) {
    select = select.where(sql<boolean>`(item.search_text, item.id) >= (${sql.join(itemKey)})`);
  }
  return buildPage(await select.execute(), query.limit, row => [
    [row.searchText, row.itemId],
    row.itemRevision,
  ]);
}
