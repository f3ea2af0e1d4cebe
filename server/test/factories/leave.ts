import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { addTestMember, createTestCompany } from './company.ts';

/** Sets the clock to noon of `today`, a Monday by default, and creates an admin and a staff member. */
export async function createLeaveTeam(server, { today = '2027-01-11', ...values } = {}) {
  server.clock.setTime(`${today}T12:00:00Z`);
  const admin = await createTestCompany(server, values);
  return { admin, staff: await addTestMember(server, admin, 'staff') };
}

/** The default period is Monday 18 to Friday 22 January 2027. */
export function buildLeaveInput(values = {}) {
  return { id: randomUUID(), type: 'annual', start: '2027-01-18', end: '2027-01-22', ...values };
}

export function postLeave(member, values = {}) {
  return member.post('/leave/requests', buildLeaveInput(values));
}

export function createTestLeave(member, values = {}) {
  return requireSuccess(postLeave(member, values));
}

export function recordTestLeave(admin, member, values = {}) {
  return requireSuccess(
    admin.post(`/leave/members/${member.userId}/requests`, buildLeaveInput(values)),
  );
}

/** `action` is approve, reject or cancel. */
export function postLeaveAction(member, request, action) {
  const body = action === 'reject' ? { decisionReason: 'Stocktake that week' } : undefined;
  return member.post(`/leave/requests/${request.id}/${action}`, body);
}

export function fetchBalance(member, year = 2027) {
  return requireSuccess(member.get(`/leave/balance?year=${year}`));
}
