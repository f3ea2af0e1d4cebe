import type { SeedTeam } from './seedContext.mts';

export async function seedArchive(_team: SeedTeam): Promise<void> {}
