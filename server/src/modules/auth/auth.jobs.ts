import { getTimestamp, HOUR_MS } from '../../clock.ts';
import type { AccountCodePurpose } from '../../db/generated/schema.ts';
import type { Job } from '../../jobs/job.ts';
import { generateCode, hashCode } from '../../text/secrets.ts';
import { deleteExpiredChallenges } from '../passkeys/passkeys.service.ts';
import { findAccount } from '../users/users.service.ts';
import { deleteExpiredAccountCodes, insertAccountCode } from './accountCodes.queries.ts';
import { buildCodeMail } from './accountMails.ts';

export const ACCOUNT_CODE_TTL_MS = HOUR_MS;

interface AccountCodeRequest {
  purpose: AccountCodePurpose;
  email: string;
  /** Without it, the code is for the account of `email`, if there is one. */
  userId?: string;
}

/**
 * The job finds the account and generates the code. A request therefore does the same work for
 * every address, no queued payload holds a code, and an SMTP outage does not shorten its TTL.
 */
export const sendAccountCodeJob: Job<AccountCodeRequest> = {
  name: 'send_account_code',
  async run({ db, clock, mailer }, { purpose, email, userId }) {
    const account = await findAccount(db, userId ? { id: userId } : { email });
    if (!account) {
      return;
    }
    const code = generateCode();
    await insertAccountCode(db, {
      userId: account.id,
      codeHash: hashCode(code),
      purpose,
      email,
      expiresAt: getTimestamp(clock, ACCOUNT_CODE_TTL_MS),
    });
    await mailer.send(buildCodeMail(purpose, email, code));
  },
};

export const removeExpiredSecretsJob: Job = {
  name: 'remove_expired_secrets',
  schedule: '20 * * * *',
  async run({ db, clock }) {
    await deleteExpiredAccountCodes(db, getTimestamp(clock));
    await deleteExpiredChallenges(db, getTimestamp(clock));
  },
};
