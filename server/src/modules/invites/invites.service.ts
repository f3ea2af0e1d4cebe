import { getTimestamp } from '../../clock.ts';
import type { AppContext, MemberContext, UserContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError, requireFound } from '../../http/apiError.ts';
import { scaleAddressLimit, type RateLimit } from '../../http/rateLimiter.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { getRoleRooms } from '../../realtime/realtime.ts';
import { generateCode, hashCode } from '../../text/secrets.ts';
import { limitFailures } from '../auth/authLimits.ts';
import {
  admitMember,
  findMember,
  hasActiveMemberWithEmail,
  runAsAdmin,
} from '../members/members.service.ts';
import { ADMIN_ROLES } from '../members/roles.ts';
import { findAccount } from '../users/users.service.ts';
import { sendInviteMailJob } from './invites.jobs.ts';
import { insertInvite, lockInvite, lockInviteByCode, updateInvite } from './invites.queries.ts';
import {
  buildInviteUrl,
  INVITE_TTL_MS,
  requireAcceptableInvite,
  requireInviteStatus,
} from './invites.rules.ts';
import type {
  AcceptedInvite,
  CreateInviteInput,
  Invite,
  SharedInviteCode,
} from './invites.schemas.ts';

export { hasPendingInvite, revokePendingInvites } from './invites.queries.ts';

const SENDER_LIMIT: RateLimit = { name: 'invite_sender', maxCount: 200, windowSeconds: 86_400 };
const RECIPIENT_LIMIT: RateLimit = { name: 'invite_recipient', maxCount: 5, windowSeconds: 3600 };
/** Anyone can sign up, so a limit per sender alone would grow with each new account. */
const ADDRESS_LIMIT: RateLimit = { name: 'invite_address', maxCount: 600, windowSeconds: 86_400 };
const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'invite_code', maxCount: 10, windowSeconds: 900 };

async function consumeMailLimits(
  { config, rateLimiter, userId }: MemberContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.consume(RECIPIENT_LIMIT, `${userId} ${email}`);
  await rateLimiter.consume(SENDER_LIMIT, userId);
  await rateLimiter.consume(scaleAddressLimit(config, ADDRESS_LIMIT), clientAddress);
}

function emitInvitesChanged({ realtime, companyId }: MemberContext): void {
  realtime.emit(getRoleRooms(companyId, ADMIN_ROLES), {
    name: 'refetch',
    payload: { tag: 'Members' },
  });
}

async function getLockedInvite(context: MemberContext, inviteId: string): Promise<Invite> {
  return requireFound(await lockInvite(context, inviteId), `inviteId ${inviteId}`);
}

async function enqueueInviteMail(transaction: MemberContext, inviteId: string): Promise<Invite> {
  const invite = await getLockedInvite(transaction, inviteId);
  await enqueueJob(transaction, sendInviteMailJob, { inviteId, expiresAt: invite.expiresAt });
  emitInvitesChanged(transaction);
  return invite;
}

async function storeInvite(transaction: MemberContext, input: CreateInviteInput): Promise<Invite> {
  const { companyId, userId, clock } = transaction;
  if (await hasActiveMemberWithEmail(transaction, input.email)) {
    throw createFieldError('already_member', 'email', 'email belongs to an active member');
  }
  const expiresAt = getTimestamp(clock, INVITE_TTL_MS);
  if (!(await insertInvite(transaction, { ...input, companyId, invitedBy: userId, expiresAt }))) {
    throw createFieldError('invite_already_pending', 'email', 'email has a pending invitation');
  }
  return enqueueInviteMail(transaction, input.id);
}

export async function createInvite(
  context: MemberContext,
  input: CreateInviteInput,
  clientAddress: string,
): Promise<WriteResult<Invite>> {
  // A request with a stored invitation's id sends no mail.
  if (!(await lockInvite(context, input.id))) {
    await consumeMailLimits(context, input.email, clientAddress);
  }
  return runAsAdmin(context, transaction =>
    runIdempotentWrite(transaction, {
      id: input.id,
      request: ['createInvite', input],
      read: () => getLockedInvite(transaction, input.id),
      write: () => storeInvite(transaction, input),
    }),
  );
}

/** Starts a new validity period, invalidates the earlier codes and mails a new one. */
export async function resendInvite(
  context: MemberContext,
  inviteId: string,
  clientAddress: string,
): Promise<Invite> {
  await consumeMailLimits(context, (await getLockedInvite(context, inviteId)).email, clientAddress);
  return runAsAdmin(context, async transaction => {
    requireInviteStatus(await getLockedInvite(transaction, inviteId), ['pending', 'expired']);
    await updateInvite(transaction.db, inviteId, {
      mailedCodeHash: null,
      sharedCodeHash: null,
      invitedBy: context.userId,
      expiresAt: getTimestamp(context.clock, INVITE_TTL_MS),
    });
    return enqueueInviteMail(transaction, inviteId);
  });
}

/** The caller becomes the sender, so that no code they have seen outlives their admin role. */
export function createInviteCode(
  context: MemberContext,
  inviteId: string,
): Promise<SharedInviteCode> {
  return runAsAdmin(context, async transaction => {
    requireInviteStatus(await getLockedInvite(transaction, inviteId), ['pending']);
    const code = generateCode();
    await updateInvite(transaction.db, inviteId, {
      sharedCodeHash: hashCode(code),
      invitedBy: context.userId,
    });
    return { code, url: buildInviteUrl(context.config.PUBLIC_URL, code) };
  });
}

export function revokeInvite(context: MemberContext, inviteId: string): Promise<Invite> {
  return runInTransaction(context, async transaction => {
    const invite = await getLockedInvite(transaction, inviteId);
    requireInviteStatus(invite, ['pending', 'expired', 'revoked']);
    await updateInvite(transaction.db, inviteId, { status: 'revoked' });
    emitInvitesChanged(transaction);
    return { ...invite, status: 'revoked' };
  });
}

/** Runs the checks of `acceptInvite` for an address that has no account yet. */
export async function requireUsableInvite(
  context: AppContext,
  email: string,
  code: string,
): Promise<void> {
  requireAcceptableInvite(await lockInviteByCode(context, hashCode(code)), email);
}

/** Joins `userId` to the inviting company. The caller limits the rate of attempts. */
export function acceptInvite(
  context: AppContext,
  userId: string,
  code: string,
): Promise<AcceptedInvite> {
  return runInTransaction(context, async transaction => {
    const invite = await lockInviteByCode(transaction, hashCode(code));
    if (invite?.acceptedBy === userId) {
      // A retry after a lost response succeeds, for as long as the membership lasts.
      const member = await findMember({ ...transaction, companyId: invite.companyId }, userId);
      if (member?.status === 'active') {
        return { companyId: invite.companyId, role: member.role };
      }
    }
    const account = await findAccount(transaction.db, { id: userId });
    const { id, companyId, role } = requireAcceptableInvite(invite, account?.email);
    await updateInvite(transaction.db, id, { status: 'accepted', acceptedBy: userId });
    return { companyId, role: await admitMember({ ...transaction, companyId }, userId, role) };
  });
}

export function joinCompany(context: UserContext, code: string): Promise<AcceptedInvite> {
  return limitFailures(context, [[CODE_ATTEMPT_LIMIT, context.userId]], () =>
    acceptInvite(context, context.userId, code),
  );
}
