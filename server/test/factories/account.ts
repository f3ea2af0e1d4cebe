import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { TEST_PASSWORD } from './company.ts';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function readMailedCode(server, email) {
  await server.runJobs();
  return /^\w{5}-\w{5}$/m.exec(server.sentMails.findLast(mail => mail.to === email).text)[0];
}

export async function requestResetCode(server, email) {
  await requireSuccess(server.anonymous.post('/auth/password-reset', { email }));
  return readMailedCode(server, email);
}

export async function requestEmailChangeCode(server, user, email = generateEmail()) {
  await requireSuccess(
    user.post('/me/email-change', { email, reauthentication: { password: TEST_PASSWORD } }),
  );
  return readMailedCode(server, email);
}

export function signIn(server, email, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/signin', { email, password });
}

export function buildCrashReport(values = {}) {
  return {
    kind: 'render',
    errorName: 'TypeError',
    platform: 'ios',
    osVersion: '18.2',
    appVersion: '0.1.0',
    frames: ['saveItem@1:48213'],
    ...values,
  };
}
