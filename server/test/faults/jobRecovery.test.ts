import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../scripts/serverProcess.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { unlockStalledJobsJob } from '../../src/jobs/recovery.jobs.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { sendMailJob } from '../../src/mail/mail.jobs.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import { generateEmail } from '../factories/account.ts';
import { setUpTestServer } from '../testServer.ts';
import { SOURCE_SERVER_ARGUMENTS } from './cluster.ts';
import { startRelayedServer, WAIT_OPTIONS } from './relayedServer.ts';

const server = setUpTestServer();

async function enqueueMail() {
  const mail = { to: generateEmail(), subject: 'Welcome', text: 'Hello', html: '<p>Hello</p>' };
  await enqueueJob(server.context, sendMailJob, mail);
  return mail;
}

async function startSmtpServer(onConnect) {
  const recipients = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect,
    async onData(stream, _session, callback) {
      recipients.push((await simpleParser(stream)).to.text);
      callback();
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`, recipients };
}

it('delivers a mail once the SMTP server is back', async () => {
  const onConnect = vi
    .fn((_session, callback) => callback())
    .mockImplementationOnce((_session, callback) =>
      callback(Object.assign(new Error('Service not available'), { responseCode: 421 })),
    );
  const { SMTP_URL, recipients } = await startSmtpServer(onConnect);
  const mailer = createSmtpMailer({ ...server.context.config, SMTP_URL });
  onTestFinished(startWorker({ ...server.context, mailer }).stop);

  const { to } = await enqueueMail();

  await expect.poll(() => recipients, WAIT_OPTIONS).toEqual([to]);
  expect(onConnect).toHaveBeenCalledTimes(2);
});

it('runs jobs again after an outage that began during a job', async () => {
  const { relay, relayedServer } = await startRelayedServer(server);
  const send = vi.fn(async () => {}).mockImplementationOnce(async () => relay.refuseConnections());
  onTestFinished(startWorker({ ...relayedServer.context, mailer: { send } }).stop);
  await enqueueMail();
  await expect
    .poll(() => relayedServer.logLines.join(), WAIT_OPTIONS)
    .toContain('job runner failed');

  relay.acceptConnections();
  const mail = await enqueueMail();

  await vi.waitFor(() => expect(send).toHaveBeenCalledWith(mail), WAIT_OPTIONS);
});

it('requeues the job of a killed process after five minutes', async () => {
  const onConnect = vi.fn();
  const { SMTP_URL } = await startSmtpServer(onConnect);
  const serverProcess = await startServerProcess({
    databaseUrl: server.context.config.DATABASE_URL,
    storageDirectory: server.context.config.STORAGE_DIRECTORY,
    nodeArguments: SOURCE_SERVER_ARGUMENTS,
    environment: { SMTP_URL },
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const mail = await enqueueMail();
  await vi.waitFor(() => expect(onConnect).toHaveBeenCalled(), WAIT_OPTIONS);
  await serverProcess.stop('SIGKILL');

  async function listSentMails(elapsedMs) {
    server.clock.advance(elapsedMs);
    await unlockStalledJobsJob.run(server.context);
    await server.runJobs();
    return server.sentMails;
  }

  expect(await listSentMails(0)).not.toContainEqual(mail);
  expect(await listSentMails(5 * MINUTE_MS)).toContainEqual(mail);
});
