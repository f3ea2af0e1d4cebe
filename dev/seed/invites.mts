import type { SeedTeam } from './seedContext.mts';

export async function seedInvites(_team: SeedTeam): Promise<void> {}
