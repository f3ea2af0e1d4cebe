import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { SessionTokens } from '../../db/generated/schema.ts';
import { prepareStatement, type Placeholders } from '../../db/preparedStatements.ts';
import { CompanySchema, type Company } from '../company/company.schemas.ts';
import type { Role } from '../members/roles.ts';

// A prepared `select *` would start to fail when a migration adds a column.
const COMPANY_COLUMNS = CompanySchema.keyof().options.map(column => `companies.${column}` as const);

export interface Caller {
  userId: string;
  sessionId: string;
  memberships: { role: Role; company: Company }[];
}

const runCallerSelect = prepareStatement(
  (db, { accessTokenHash, now }: Placeholders<{ accessTokenHash: Buffer; now: string }>) =>
    db
      .selectFrom('sessionTokens')
      .leftJoin('memberships', join =>
        join.onRef('memberships.userId', '=', 'sessionTokens.userId').on('status', '=', 'active'),
      )
      .leftJoin('companies', 'companies.id', 'memberships.companyId')
      .select(['sessionTokens.userId', 'sessionId', 'role', ...COMPANY_COLUMNS])
      .where('accessTokenHash', '=', accessTokenHash)
      .where('accessExpiresAt', '>', now)
      .compile(),
);

/** Resolves an access token to its user and that user's active memberships, in one query. */
export async function findCaller(
  db: Database,
  accessTokenHash: Buffer,
  now: string,
): Promise<Caller | undefined> {
  const rows = await runCallerSelect(db, { accessTokenHash, now });
  const memberships = rows.flatMap(({ userId, sessionId, role, ...company }) =>
    role ? [{ role, company: company as Company }] : [],
  );
  return rows[0] && { userId: rows[0].userId, sessionId: rows[0].sessionId, memberships };
}

export async function insertTokens(db: Database, row: Insertable<SessionTokens>): Promise<void> {
  await db.insertInto('sessionTokens').values(row).execute();
}

export function findTokensByRefreshToken(
  db: Database,
  refreshTokenHash: Buffer,
  now: string,
): Promise<Selectable<SessionTokens> | undefined> {
  return db
    .selectFrom('sessionTokens')
    .selectAll()
    .where('refreshTokenHash', '=', refreshTokenHash)
    .where('refreshExpiresAt', '>', now)
    .executeTakeFirst();
}

/** Deletes every pair of the session except `tokens` and the pairs issued from it. */
export async function deleteSupersededTokens(
  db: Database,
  tokens: { id: string; sessionId: string },
): Promise<void> {
  await db
    .deleteFrom('sessionTokens')
    .where('sessionId', '=', tokens.sessionId)
    .where('id', '!=', tokens.id)
    .where('parentId', 'is distinct from', tokens.id)
    .execute();
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessionTokens').where('sessionId', '=', sessionId).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  db: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<string[]> {
  const rows = await db
    .deleteFrom('sessionTokens')
    .where('userId', '=', userId)
    .where('sessionId', 'is distinct from', keptSessionId)
    .returning('sessionId')
    .execute();
  return rows.map(row => row.sessionId);
}

export async function hasSession(db: Database, sessionId: string): Promise<boolean> {
  const row = await db
    .selectFrom('sessionTokens')
    .select('id')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteExpiredTokens(db: Database, now: string): Promise<void> {
  await db.deleteFrom('sessionTokens').where('refreshExpiresAt', '<=', now).execute();
}
