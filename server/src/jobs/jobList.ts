import { sendMailJob } from '../mail/mail.jobs.ts';
import { removeOldNotificationsJob } from '../modules/notifications/notifications.jobs.ts';
import { removeExpiredSessionsJob } from '../modules/sessions/sessions.jobs.ts';
import { notifyDueTasksJob } from '../modules/tasks/tasks.jobs.ts';
import { removeFilesJob } from '../storage/storage.jobs.ts';
import type { Job } from './job.ts';

export const JOBS: Job[] = [
  notifyDueTasksJob,
  removeExpiredSessionsJob,
  removeFilesJob,
  removeOldNotificationsJob,
  sendMailJob,
];
