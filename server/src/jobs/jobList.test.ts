import { expect, it } from 'vitest';
import { JOBS } from './jobList.ts';

const DECLARED_JOBS = Object.values(import.meta.glob('../**/*.jobs.ts', { eager: true }))
  .flatMap(Object.values)
  .filter(value => value.run);

function listJobNames(jobs) {
  return jobs.map(job => job.name).sort();
}

it('lists each job that a .jobs.ts file exports', () => {
  expect(listJobNames(JOBS)).toEqual(listJobNames(DECLARED_JOBS));
});
