import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { generateEmail } from './account.ts';
import { selectCompany } from './company.ts';

export function buildInviteInput(values = {}) {
  return { id: randomUUID(), email: generateEmail(), role: 'staff', ...values };
}

/** Creates an invitation and returns it with a shared `code`. */
export async function createTestInvite(admin, values = {}) {
  const invite = await requireSuccess(admin.post('/invites', buildInviteInput(values)));
  const { code } = await requireSuccess(admin.post(`/invites/${invite.id}/code`));
  return { ...invite, code };
}

export async function getInviteStatus(admin, invite) {
  const { items } = await requireSuccess(admin.get('/invites'));
  return items.find(({ id }) => id === invite.id)?.status;
}

/** Advances the server's clock, and returns `user` with an access token that is valid then. */
export async function advanceClock(server, user, durationMs) {
  server.clock.advance(durationMs);
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/refresh', { refreshToken: user.refreshToken }),
  );
  return selectCompany(server, { ...user, ...tokens }, user.companyId);
}
