import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ChallengePurpose, PasskeyChallenges, Passkeys } from '../../db/generated/schema.ts';
import type { Passkey } from './passkeys.schemas.ts';

export type StoredPasskey = Selectable<Passkeys>;
export type NewPasskey = Omit<StoredPasskey, 'id' | 'lastUsedAt'>;

const PASSKEY_COLUMNS = ['id', 'providerName', 'createdAt', 'lastUsedAt'] as const;

export function findPasskeys(db: Database, userId: string): Promise<Passkey[]> {
  return db
    .selectFrom('passkeys')
    .select(PASSKEY_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export function findCredentialDescriptors(db: Database, userId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('passkeys')
    .select('credentialId as id')
    .where('userId', '=', userId)
    .execute();
}

export function findPasskeyByCredentialId(
  db: Database,
  credentialId: string,
): Promise<StoredPasskey | undefined> {
  return db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Returns undefined if the credential is already registered. */
export function insertPasskey(db: Database, row: NewPasskey): Promise<Passkey | undefined> {
  return db
    .insertInto('passkeys')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning(PASSKEY_COLUMNS)
    .executeTakeFirst();
}

export async function updatePasskey(
  db: Database,
  id: string,
  changes: Updateable<Passkeys>,
): Promise<void> {
  await db.updateTable('passkeys').set(changes).where('id', '=', id).execute();
}

export async function deletePasskeys(
  db: Database,
  filter: { userId: string; id?: string },
): Promise<void> {
  await db
    .deleteFrom('passkeys')
    .where(eb => eb.and(filter))
    .execute();
}

export async function insertChallenge(
  db: Database,
  row: Insertable<PasskeyChallenges>,
): Promise<void> {
  await db.insertInto('passkeyChallenges').values(row).execute();
}

/** Of simultaneous callers, only one gets the row. */
export function deleteChallenge(
  db: Database,
  key: { challengeHash: Buffer; purpose: ChallengePurpose },
  now: string,
): Promise<{ userId: string | null } | undefined> {
  return db
    .deleteFrom('passkeyChallenges')
    .where('challengeHash', '=', key.challengeHash)
    .where('purpose', '=', key.purpose)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
}

export async function deleteExpiredChallenges(db: Database, now: string): Promise<void> {
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now).execute();
}
