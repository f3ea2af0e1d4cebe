import dayjs from 'dayjs';
import { getToday } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteCrashReportsBefore } from './diagnostics.queries.ts';

const RETENTION_DAYS = 30;

export const removeOldCrashReportsJob: Job = {
  name: 'remove_old_crash_reports',
  schedule: '25 3 * * *',
  run({ db, clock }) {
    const oldestDate = dayjs(getToday(clock, 'UTC')).subtract(RETENTION_DAYS, 'day');
    return deleteCrashReportsBefore(db, oldestDate.format('YYYY-MM-DD'));
  },
};
