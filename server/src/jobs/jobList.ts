import { sendMailJob } from '../mail/mail.jobs.ts';
import {
  extractDocumentTextJob,
  notifyExpiringDocumentsJob,
} from '../modules/archive/archive.jobs.ts';
import { removeExpiredSecretsJob, sendAccountCodeJob } from '../modules/auth/auth.jobs.ts';
import { eraseCompanyJob } from '../modules/company/company.jobs.ts';
import { removeOldCrashReportsJob } from '../modules/diagnostics/diagnostics.jobs.ts';
import { removeUnclaimedFilesJob } from '../modules/files/files.jobs.ts';
import { sendInviteMailJob } from '../modules/invites/invites.jobs.ts';
import { removeOldNotificationsJob } from '../modules/notifications/notifications.jobs.ts';
import { removeExpiredSessionsJob } from '../modules/sessions/sessions.jobs.ts';
import { notifyDueTasksJob } from '../modules/tasks/tasks.jobs.ts';
import { removeFilesJob } from '../storage/storage.jobs.ts';
import type { Job } from './job.ts';
import { unlockStalledJobsJob } from './recovery.jobs.ts';

export const JOBS: Job[] = [
  eraseCompanyJob,
  extractDocumentTextJob,
  notifyDueTasksJob,
  notifyExpiringDocumentsJob,
  removeExpiredSecretsJob,
  removeExpiredSessionsJob,
  removeFilesJob,
  removeOldCrashReportsJob,
  removeOldNotificationsJob,
  removeUnclaimedFilesJob,
  sendAccountCodeJob,
  sendInviteMailJob,
  sendMailJob,
  unlockStalledJobsJob,
];
