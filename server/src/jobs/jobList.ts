import { sendMailJob } from '../mail/mail.jobs.ts';
import { archiveJobs } from '../modules/archive/archive.jobs.ts';
import { authJobs } from '../modules/auth/auth.jobs.ts';
import { eraseCompanyJob } from '../modules/company/company.jobs.ts';
import { removeOldCrashReportsJob } from '../modules/diagnostics/diagnostics.jobs.ts';
import { fileJobs } from '../modules/files/files.jobs.ts';
import { inviteJobs } from '../modules/invites/invites.jobs.ts';
import { removeOldNotificationsJob } from '../modules/notifications/notifications.jobs.ts';
import { removeExpiredSessionsJob } from '../modules/sessions/sessions.jobs.ts';
import { notifyDueTasksJob } from '../modules/tasks/tasks.jobs.ts';
import { removeFilesJob } from '../storage/storage.jobs.ts';
import type { Job } from './job.ts';
import { unlockStalledJobsJob } from './stalledJobs.ts';

export const JOBS: Job[] = [
  ...archiveJobs,
  ...authJobs,
  ...fileJobs,
  ...inviteJobs,
  eraseCompanyJob,
  notifyDueTasksJob,
  removeExpiredSessionsJob,
  removeFilesJob,
  removeOldCrashReportsJob,
  removeOldNotificationsJob,
  sendMailJob,
  unlockStalledJobsJob,
];
