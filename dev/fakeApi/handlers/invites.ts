import remove from 'lodash/remove';
import some from 'lodash/some';
import { v4 as generateUuid } from 'uuid';
import { createFieldError } from '../../../server/src/http/apiError.ts';
import {
  buildInviteUrl,
  INVITE_TTL_MS,
  requireAcceptableInvite,
  requireInviteStatus,
} from '../../../server/src/modules/invites/invites.rules.ts';
import type { Invite } from '../../../src/state/api/generated/endpoints';
import { getRecord, getTimestamp, listRecords, slicePage } from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';
import { listFakeMembers } from './members';

function startValidityPeriod(): Pick<Invite, 'status' | 'expiresAt'> {
  return { status: 'pending', expiresAt: new Date(Date.now() + INVITE_TTL_MS).toISOString() };
}

function applyExpiry(invite: Invite): Invite {
  const isExpired = invite.status === 'pending' && invite.expiresAt <= getTimestamp();
  return Object.assign(invite, isExpired && { status: 'expired' });
}

/** The fake sends no mail, so its only codes are the shared ones. */
export function createInviteHandlers(database: FakeDatabase): FakeHandlers {
  const invites = new Map<string, Invite>();
  const codesById = new Map<string, string>();
  const listInvites = (caller: FakeCaller) =>
    listRecords(invites, caller).map(applyExpiry).reverse();

  function getInvite(id: string, caller: FakeCaller, allowedStatuses: Invite['status'][]): Invite {
    const invite = applyExpiry(getRecord(invites, id, caller));
    requireInviteStatus(invite, allowedStatuses);
    return invite;
  }

  return {
    listInvites: (query, caller) => slicePage(listInvites(caller), query),
    createInvite({ createInviteInput: input }, caller) {
      caller.applyOnce(input.id, () => {
        const email = input.email.toLowerCase();
        if (some(listFakeMembers(database, caller), { email, status: 'active' })) {
          throw createFieldError('already_member', 'email', 'email belongs to an active member');
        }
        if (some(listInvites(caller), { email, status: 'pending' })) {
          throw createFieldError(
            'invite_already_pending',
            'email',
            'email has a pending invitation',
          );
        }
        const { companyId, userId: invitedBy } = caller;
        invites.set(input.id, { ...input, ...startValidityPeriod(), email, companyId, invitedBy });
      });
      return getRecord(invites, input.id, caller);
    },
    resendInvite: ({ id }, caller) =>
      Object.assign(getInvite(id, caller, ['pending', 'expired']), startValidityPeriod()),
    revokeInvite: ({ id }, caller) =>
      Object.assign(getInvite(id, caller, ['pending', 'expired', 'revoked']), {
        status: 'revoked',
      }),
    createInviteCode({ id }, caller) {
      const code = generateUuid().slice(3, 13).toUpperCase();
      codesById.set(getInvite(id, caller, ['pending']).id, code);
      return { code, url: buildInviteUrl('https://firmhand.example', code) };
    },
    acceptInvite({ acceptInviteInput: { code } }, { userId }) {
      const match = [...invites.values()]
        .map(applyExpiry)
        .find(({ id }) => codesById.get(id) === code.trim().toUpperCase());
      const invite = requireAcceptableInvite(match, database.users.get(userId)?.email);
      const { companyId, role } = invite;
      invite.status = 'accepted';
      remove(database.memberships, { companyId, userId });
      database.memberships.push({ companyId, userId, role, status: 'active' });
      return { companyId, role };
    },
  };
}
