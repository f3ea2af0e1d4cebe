import { ApiError } from '../../http/apiError.ts';
import type { Invite } from './invites.schemas.ts';

export const INVITE_TTL_MS = 7 * 24 * 60 * 60 * 1000;

export function buildInviteUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/links/invite/${code}`;
}

export function requireInviteStatus(invite: Invite, allowedStatuses: Invite['status'][]): void {
  if (!allowedStatuses.includes(invite.status)) {
    throw new ApiError('invite_not_pending', `inviteId ${invite.id} has status ${invite.status}`);
  }
}

/** Returns `invite` if the user with the address `email` may join by it. */
export function requireAcceptableInvite(
  invite: Invite | undefined,
  email: string | undefined,
): Invite {
  if (!invite || invite.status === 'revoked' || invite.status === 'accepted') {
    throw new ApiError('invalid_code', 'code matches no pending invitation');
  }
  if (invite.email !== email) {
    throw new ApiError('invite_email_mismatch', 'code was issued for another e-mail address');
  }
  if (invite.status === 'expired') {
    throw new ApiError('invite_expired', `invitation expired at ${invite.expiresAt}`);
  }
  return invite;
}
