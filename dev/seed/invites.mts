import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../server/scripts/apiClient.ts';
import type { SeedTeam } from './seedContext.mts';

export async function seedInvites({ admin }: SeedTeam): Promise<void> {
  const createInvite = (email: string, role: string) =>
    requireSuccess(admin.post('/invites', { id: randomUUID(), email, role }));

  const { id } = await createInvite('tom@harbor.example', 'staff');
  await requireSuccess(admin.post(`/invites/${id}/revoke`));
  await createInvite('ines@ledger.example', 'finance');
  await createInvite('dev@harbor.example', 'staff');
}
