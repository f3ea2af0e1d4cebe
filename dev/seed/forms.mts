import type { SeedTeam } from './seedContext.mts';

export async function seedForms(_team: SeedTeam): Promise<void> {}
