import type { ApiClient } from '../../server/scripts/apiClient.ts';
import type { TEST_LOGINS } from '../testLogins.ts';

const DAY_MS = 86_400_000;

export type SeedMember = ApiClient & { userId: string };

/** A signed-in client for each test login. Seed data goes through the API like any other data. */
export type SeedTeam = Record<keyof typeof TEST_LOGINS, SeedMember>;

/** Returns the local date that is `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv');
}

export function getRelativeTimestamp(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

/** Returns a generator of integers from `min` to `max` that gives the same sequence on each run. */
export function createRandomGenerator(seed: number): (min: number, max: number) => number {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}
