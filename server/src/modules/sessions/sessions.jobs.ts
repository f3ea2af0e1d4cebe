import { getTimestamp } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteExpiredTokens } from './sessions.queries.ts';

export const removeExpiredSessionsJob: Job = {
  name: 'remove_expired_sessions',
  schedule: '10 3 * * *',
  run: ({ db, clock }) => deleteExpiredTokens(db, getTimestamp(clock)),
};
