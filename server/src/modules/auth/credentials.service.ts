import { getTimestamp } from '../../clock.ts';
import type { AppContext, UserContext } from '../../context.ts';
import type { AccountCodePurpose } from '../../db/generated/schema.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError, type ApiError } from '../../http/apiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { sendMailJob } from '../../mail/mail.jobs.ts';
import { hashCode } from '../../text/secrets.ts';
import { deletePasskeys } from '../passkeys/passkeys.service.ts';
import { changeAccount, endUserSessions } from '../sessions/sessions.service.ts';
import type { User } from '../users/users.schemas.ts';
import {
  lockAccount,
  requireUnusedEmail,
  updateProfile,
  updateUser,
} from '../users/users.service.ts';
import { deleteAccountCodes, findAccountCode } from './accountCodes.queries.ts';
import { buildEmailChangedMail } from './accountMails.ts';
import { sendAccountCodeJob } from './auth.jobs.ts';
import type {
  AuthResult,
  ChangePasswordInput,
  ConfirmPasswordResetInput,
  RequestEmailChangeInput,
} from './auth.schemas.ts';
import { startSession } from './auth.service.ts';
import {
  CODE_MAIL_LIMIT,
  consumeAddressLimit,
  limitGuesses,
  limitUserGuesses,
} from './authLimits.ts';
import { hashPassword } from './passwordHashes.ts';
import { requireReauthentication } from './reauthentication.service.ts';

function createCodeError(): ApiError {
  return createFieldError('invalid_code', 'code', 'code is unknown, used or expired');
}

/** Deletes `code` and the user's other codes, and returns the address to which it was sent. */
async function consumeCode(
  { db, clock }: AppContext,
  userId: string,
  purpose: AccountCodePurpose,
  code: string,
): Promise<string> {
  const row = await findAccountCode(
    db,
    { userId, purpose, codeHash: hashCode(code) },
    getTimestamp(clock),
  );
  if (!row) {
    throw createCodeError();
  }
  await deleteAccountCodes(db, userId);
  return row.email;
}

export async function requestPasswordReset(
  context: AppContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  await consumeAddressLimit(context, 'codeMail', clientAddress);
  await context.rateLimiter.consume(CODE_MAIL_LIMIT, `password_reset ${email}`);
  await enqueueJob(context, sendAccountCodeJob, { purpose: 'password_reset', email });
}

/** Removes every session and passkey, because an attacker may have registered the address. */
export function confirmPasswordReset(
  context: AppContext,
  { email, code, password }: ConfirmPasswordResetInput,
  clientAddress: string,
): Promise<AuthResult> {
  return limitGuesses(context, { secret: 'reset_code', email, clientAddress }, () =>
    runInTransaction(context, async transaction => {
      const account = await lockAccount(transaction.db, { email });
      if (
        !account ||
        (await consumeCode(transaction, account.id, 'password_reset', code)) !== email
      ) {
        throw createCodeError();
      }
      await updateUser(transaction.db, account.id, { passwordHash: await hashPassword(password) });
      await deletePasskeys(transaction.db, { userId: account.id });
      await endUserSessions(transaction, account.id);
      return startSession(transaction, account.id);
    }),
  );
}

/** Sets or replaces the password, and ends the user's other sessions. */
export async function changePassword(
  context: UserContext,
  { newPassword, reauthentication }: ChangePasswordInput,
): Promise<void> {
  await requireReauthentication(context, reauthentication);
  const passwordHash = await hashPassword(newPassword);
  await changeAccount(context, async transaction => {
    const { db, userId, sessionId } = transaction;
    await updateUser(db, userId, { passwordHash });
    await deleteAccountCodes(db, userId);
    await endUserSessions(transaction, userId, sessionId);
  });
}

export async function requestEmailChange(
  context: UserContext,
  { email, reauthentication }: RequestEmailChangeInput,
  clientAddress: string,
): Promise<void> {
  const { rateLimiter, userId } = context;
  await requireReauthentication(context, reauthentication);
  await consumeAddressLimit(context, 'codeMail', clientAddress);
  await requireUnusedEmail(context, email);
  await rateLimiter.consume(CODE_MAIL_LIMIT, userId);
  await rateLimiter.consume(CODE_MAIL_LIMIT, `email_change ${email}`);
  await enqueueJob(context, sendAccountCodeJob, { purpose: 'email_change', email, userId });
}

export function confirmEmailChange(context: UserContext, code: string): Promise<User> {
  return limitUserGuesses(context, () =>
    changeAccount(context, async (transaction, account) => {
      const email = await consumeCode(transaction, account.id, 'email_change', code);
      await enqueueJob(transaction, sendMailJob, buildEmailChangedMail(account.email, email));
      return updateProfile(transaction, { email });
    }),
  );
}
