import type { SeedTeam } from './seedContext.mts';

export async function seedLeave(_team: SeedTeam): Promise<void> {}
