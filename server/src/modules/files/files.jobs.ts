import { DAY_MS, getTimestamp } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteUnclaimedFiles } from './files.service.ts';

/** Removes uploads that no record claimed within a day, and those that a crash interrupted. */
export const removeUnclaimedFilesJob: Job = {
  name: 'remove_unclaimed_files',
  schedule: '40 * * * *',
  run: context =>
    deleteUnclaimedFiles(context, { createdBefore: getTimestamp(context.clock, -DAY_MS) }),
};
