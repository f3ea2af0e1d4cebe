import type { SeedTeam } from './seedContext.mts';

export async function seedTasks(_team: SeedTeam): Promise<void> {}
