import { requireSuccess } from '../../server/scripts/apiClient.ts';
import type { SeedTeam } from './seedContext.mts';

const UNREAD_COUNT = 3;

/** The other seeds cause a year of notifications. This leaves each member's latest few unread. */
export async function seedNotifications(team: SeedTeam): Promise<void> {
  for (const member of Object.values(team)) {
    const { items } = await requireSuccess(member.get('/notifications'));
    const throughSequence = items[UNREAD_COUNT]?.sequence ?? 0;
    await requireSuccess(member.post('/notifications/read', { throughSequence }));
  }
}
