import type { SeedTeam } from './seedContext.mts';

export async function seedFinance(_team: SeedTeam): Promise<void> {}
