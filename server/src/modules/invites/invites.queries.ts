import { sql, type Insertable, type Updateable } from 'kysely';
import { z } from 'zod';
import { getTimestamp } from '../../clock.ts';
import type { AppContext, CompanyScope } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Invites } from '../../db/generated/schema.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import type { Invite } from './invites.schemas.ts';

export interface InviteDetails extends Invite {
  companyName: string;
  timeZone: string;
  senderName: string;
}

function selectInvites({ db, clock }: AppContext) {
  const status = sql<Invite['status']>`case
    when invites.status = 'pending' and invites.expires_at <= ${getTimestamp(clock)} then 'expired'
    else invites.status::text end`;
  return db
    .selectFrom('invites')
    .select(['invites.id', 'companyId', 'invites.email', 'role', 'invitedBy', 'expiresAt'])
    .select(status.as('status'));
}

export function lockInvite(
  context: AppContext & CompanyScope,
  inviteId: string,
): Promise<Invite | undefined> {
  return selectInvites(context)
    .where('companyId', '=', context.companyId)
    .where('id', '=', inviteId)
    .forUpdate()
    .executeTakeFirst();
}

export function lockInviteByCode(
  context: AppContext,
  codeHash: Buffer,
): Promise<(Invite & { acceptedBy: string | null }) | undefined> {
  return selectInvites(context)
    .select('acceptedBy')
    .where(eb => eb('mailedCodeHash', '=', codeHash).or('sharedCodeHash', '=', codeHash))
    .forUpdate()
    .executeTakeFirst();
}

export function findInviteDetails(
  context: AppContext,
  inviteId: string,
): Promise<InviteDetails | undefined> {
  return selectInvites(context)
    .innerJoin('companies', 'companies.id', 'companyId')
    .innerJoin('users', 'users.id', 'invitedBy')
    .select(['companies.name as companyName', 'timeZone', 'displayName as senderName'])
    .where('invites.id', '=', inviteId)
    .executeTakeFirst();
}

export async function findInvitePage(
  context: AppContext & CompanyScope,
  query: PageQuery,
): Promise<Page<Invite>> {
  const rows = await selectInvites(context)
    .select('sequence')
    .where('companyId', '=', context.companyId)
    .where('sequence', '<', decodeCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequence', 'desc')
    .limit(query.limit + 1)
    .execute();
  const page = buildPage(rows, query.limit, row => row.sequence);
  return { ...page, items: page.items.map(({ sequence, ...invite }) => invite) };
}

export async function hasPendingInvite(context: AppContext, email: string): Promise<boolean> {
  const invites = await selectInvites(context)
    .where('email', '=', email)
    .where('status', '=', 'pending')
    .execute();
  return invites.some(invite => invite.status !== 'expired');
}

/** Replaces an expired invitation of the address. Returns false if it has a pending one. */
export async function insertInvite(
  { db, clock }: AppContext,
  row: Insertable<Invites>,
): Promise<boolean> {
  await db
    .deleteFrom('invites')
    .where(eb => eb.and({ companyId: row.companyId, email: row.email, status: 'pending' }))
    .where('expiresAt', '<=', getTimestamp(clock))
    .execute();
  const result = await db
    .insertInto('invites')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateInvite(
  db: Database,
  inviteId: string,
  changes: Updateable<Invites>,
): Promise<void> {
  await db.updateTable('invites').set(changes).where('id', '=', inviteId).execute();
}

export async function revokePendingInvites(
  { db, companyId }: CompanyScope,
  filter: Pick<Invite, 'invitedBy'> | Pick<Invite, 'email'>,
): Promise<void> {
  await db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where(eb => eb.and({ companyId, ...filter, status: 'pending' }))
    .execute();
}
