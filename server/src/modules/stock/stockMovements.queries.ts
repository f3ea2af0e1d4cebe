import { z } from 'zod';
import type { CompanyScope } from '../../context.ts';
import { prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { StockMovementSchema, type StockMovement } from './stock.schemas.ts';

const MOVEMENT_COLUMNS = StockMovementSchema.keyof().options;

function selectMovements({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('stockMovements')
    .select(MOVEMENT_COLUMNS)
    .where('companyId', '=', companyId);
}

/** Lists an item's movements, the most recently applied first. */
export async function findMovementPage(
  scope: CompanyScope,
  itemId: string,
  query: PageQuery,
): Promise<Page<StockMovement>> {
  const lastRevision = decodeCursor(query.cursor, z.int32());
  let select = selectMovements(scope)
    .where('itemId', '=', itemId)
    .orderBy('itemRevision', 'desc')
    .limit(query.limit + 1);
  if (lastRevision) {
    select = select.where('itemRevision', '<', lastRevision);
  }
  return buildPage(await select.execute(), query.limit, movement => movement.itemRevision);
}

export function getMovement(scope: CompanyScope, movementId: string): Promise<StockMovement> {
  return selectMovements(scope).where('id', '=', movementId).executeTakeFirstOrThrow();
}

type MovementWrite = StockMovement & { companyId: string; updatedAt: string };

const runMovementWrite = prepareStatement(
  (db, { updatedAt, ...movement }: Placeholders<MovementWrite>) =>
    db
      .with('movement', query => query.insertInto('stockMovements').values(movement))
      .updateTable('stockItems')
      .set({ quantity: movement.resultingQuantity, revision: movement.itemRevision, updatedAt })
      .where('companyId', '=', movement.companyId)
      .where('id', '=', movement.itemId)
      .compile(),
);

/** Stores `movement` and gives its locked item the resulting quantity, in one round trip. */
export async function storeMovement(
  { db, companyId }: CompanyScope,
  movement: StockMovement,
  updatedAt: string,
): Promise<void> {
  await runMovementWrite(db, { companyId, updatedAt, ...movement });
}
