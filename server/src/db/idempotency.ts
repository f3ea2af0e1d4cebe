import { hash } from 'node:crypto';
import type { CompanyScope, UserContext } from '../context.ts';
import { ApiError } from '../http/apiError.ts';
import type { IdempotencyKeys } from './generated/schema.ts';
import { prepareStatement, type Placeholders } from './preparedStatements.ts';
import { runInTransaction } from './transaction.ts';

export interface WriteResult<Record> {
  record: Record;
  isReplay: boolean;
}

interface IdempotentWrite<Context, Record> {
  /** The client's uuid for this write. */
  id: string;
  /** The operation's name and input. A replay must repeat them exactly. */
  request: readonly [operation: string, ...input: unknown[]];
  /** Applies the write. It runs once per `id`. */
  write: (transaction: Context) => Promise<Record>;
  /** Reads the record as it now stands, for a replay. */
  read: (transaction: Context) => Promise<Record>;
}

const runKeyInsert = prepareStatement((db, key: Placeholders<IdempotencyKeys>) =>
  db
    .insertInto('idempotencyKeys')
    .values(key)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .compile(),
);

/** Returns false if `id` is taken. Waits for a concurrent transaction that holds the same `id`. */
async function claimKey(scope: CompanyScope, id: string, fingerprint: Buffer): Promise<boolean> {
  const rows = await runKeyInsert(scope.db, { id, companyId: scope.companyId, fingerprint });
  return rows.length === 1;
}

/** Applies a client's write exactly once, in one transaction. A rejected write frees its id. */
export function runIdempotentWrite<Context extends UserContext & CompanyScope, Record>(
  context: Context,
  { id, request, write, read }: IdempotentWrite<Context, Record>,
): Promise<WriteResult<Record>> {
  const serializedRequest = JSON.stringify([context.companyId, context.userId, request]);
  const fingerprint = hash('sha256', serializedRequest, 'buffer');

  return runInTransaction(context, async transaction => {
    if (await claimKey(transaction, id, fingerprint)) {
      return { record: await write(transaction), isReplay: false };
    }
    const storedKey = await transaction.db
      .selectFrom('idempotencyKeys')
      .select('fingerprint')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!storedKey?.fingerprint.equals(fingerprint)) {
      throw new ApiError('id_conflict', `id ${id} was already used with other values`);
    }
    return { record: await read(transaction), isReplay: true };
  });
}
