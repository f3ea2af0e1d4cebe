import type { UserContext } from '../../context.ts';
import type { Reauthentication } from '../auth/auth.schemas.ts';
import { requireReauthentication } from '../auth/reauthentication.service.ts';
import { endAllMemberships } from '../members/memberships.service.ts';
import { changeAccount, endUserSessions } from '../sessions/sessions.service.ts';
import { deleteUser } from './users.queries.ts';

/** Erases the profile, credentials and memberships. Company records keep the bare user id. */
export async function deleteAccount(
  context: UserContext,
  reauthentication: Reauthentication,
): Promise<void> {
  await requireReauthentication(context, reauthentication);
  await changeAccount(context, async transaction => {
    await endAllMemberships(transaction);
    await endUserSessions(transaction, context.userId);
    await deleteUser(transaction.db, context.userId);
  });
}
