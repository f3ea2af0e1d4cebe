import type { Job } from '../jobs/job.ts';
import type { Mail } from './mailer.ts';

export const sendMailJob: Job<Mail> = {
  name: 'send_mail',
  run: ({ mailer }, mail) => mailer.send(mail),
};
