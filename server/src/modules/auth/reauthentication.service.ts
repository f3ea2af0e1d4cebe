import type { UserContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { verifyAssertion } from '../passkeys/ceremonies.service.ts';
import { findAccount } from '../users/users.service.ts';
import type { Reauthentication } from './auth.schemas.ts';
import { limitUserGuesses } from './authLimits.ts';
import { verifyPassword } from './passwordHashes.ts';

async function isCallersCredential(
  context: UserContext,
  { password = '', passkey }: Reauthentication,
): Promise<boolean> {
  if (passkey) {
    return (await verifyAssertion(context, 'reauthentication', passkey))?.userId === context.userId;
  }
  const account = await findAccount(context.db, { id: context.userId });
  return verifyPassword(account?.passwordHash, password);
}

/**
 * Throws 403 unless `input` is the caller's password or an assertion by one of their passkeys.
 * It counts failures in the rate limiter: call it outside transactions.
 */
export function requireReauthentication(
  context: UserContext,
  input: Reauthentication,
): Promise<void> {
  return limitUserGuesses(context, async () => {
    if (!(await isCallersCredential(context, input))) {
      throw new ApiError(
        'reauthentication_failed',
        `the credential does not match userId ${context.userId}`,
      );
    }
  });
}
