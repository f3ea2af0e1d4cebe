import { DAY_MS, getTimestamp } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { deleteNotificationsBefore } from './notifications.queries.ts';

const RETENTION_MS = 180 * DAY_MS;

export const removeOldNotificationsJob: Job = {
  name: 'remove_old_notifications',
  schedule: '20 3 * * *',
  run: ({ db, clock }) => deleteNotificationsBefore(db, getTimestamp(clock, -RETENTION_MS)),
};
