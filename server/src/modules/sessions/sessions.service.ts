import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../clock.ts';
import type { AppContext, MemberContext, UserContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/apiError.ts';
import { getSessionRooms } from '../../realtime/realtime.ts';
import { generateToken, hashToken } from '../../text/secrets.ts';
import { lockAccount, type Account } from '../users/users.service.ts';
import {
  deleteSession,
  deleteSupersededTokens,
  deleteUserSessions,
  findCaller,
  findTokensByRefreshToken,
  hasSession,
  insertTokens,
  type Caller,
} from './sessions.queries.ts';
import type { TokenPair } from './sessions.schemas.ts';

export const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_TTL_MS = 90 * DAY_MS;

async function issueTokens(
  { db, clock }: AppContext,
  session: { sessionId: string; userId: string; parentId: string | null },
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await insertTokens(db, {
    ...session,
    accessTokenHash: hashToken(tokens.accessToken),
    accessExpiresAt: getTimestamp(clock, ACCESS_TOKEN_TTL_MS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: getTimestamp(clock, REFRESH_TOKEN_TTL_MS),
  });
  return tokens;
}

export function createSession(context: AppContext, userId: string): Promise<TokenPair> {
  return issueTokens(context, { sessionId: randomUUID(), userId, parentId: null });
}

async function requireRefreshToken({ db, clock }: AppContext, refreshToken: string) {
  const tokens = await findTokensByRefreshToken(db, hashToken(refreshToken), getTimestamp(clock));
  if (!tokens) {
    throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
  }
  return tokens;
}

/** Rotates the tokens. `refreshToken` stays valid until a successor is used. */
export function refreshSession(context: AppContext, refreshToken: string): Promise<TokenPair> {
  return runInTransaction(context, async transaction => {
    const { userId } = await requireRefreshToken(transaction, refreshToken);
    await lockAccount(transaction.db, { id: userId });
    // A sign-out takes the same lock, and may have ended the session during the wait.
    const { id, sessionId } = await requireRefreshToken(transaction, refreshToken);
    await deleteSupersededTokens(transaction.db, { id, sessionId });
    return issueTokens(transaction, { sessionId, userId, parentId: id });
  });
}

export function endSession(context: UserContext): Promise<void> {
  return runInTransaction(context, async ({ db, realtime, userId, sessionId }) => {
    await lockAccount(db, { id: userId });
    await deleteSession(db, sessionId);
    realtime.disconnect(getSessionRooms([sessionId]));
  });
}

/** Ends every session of `userId` except `keptSessionId`. */
export function endUserSessions(
  context: AppContext,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  return runInTransaction(context, async ({ db, realtime }) => {
    await lockAccount(db, { id: userId });
    realtime.disconnect(getSessionRooms(await deleteUserSessions(db, userId, keptSessionId)));
  });
}

/** Throws 401 if the caller's session has ended since the request was authenticated. */
export async function requireActiveSession({ db, sessionId }: UserContext): Promise<void> {
  if (!(await hasSession(db, sessionId))) {
    throw new ApiError('unauthenticated', `sessionId ${sessionId} has ended`);
  }
}

/**
 * Runs `change` in a transaction that locks the caller's account, so that changes of credentials
 * apply one at a time, and none applies after a password reset has ended the caller's session.
 */
export function changeAccount<Result>(
  context: UserContext,
  change: (transaction: UserContext, account: Account) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    const account = await lockAccount(transaction.db, { id: context.userId });
    await requireActiveSession(transaction);
    return change(transaction, requireFound(account, `userId ${context.userId}`));
  });
}

async function requireCaller({ db, clock }: AppContext, accessToken: string): Promise<Caller> {
  const caller = await findCaller(db, hashToken(accessToken), getTimestamp(clock));
  if (!caller) {
    throw new ApiError('unauthenticated', 'access token is missing, unknown or expired');
  }
  return caller;
}

export async function authenticateUser(
  context: AppContext,
  accessToken: string,
): Promise<UserContext> {
  const { userId, sessionId } = await requireCaller(context, accessToken);
  return { ...context, userId, sessionId };
}

/** `companyId` may be left out by a caller with exactly one active membership. */
export async function authenticateMember(
  context: AppContext,
  accessToken: string,
  companyId: string | undefined,
): Promise<MemberContext> {
  const { userId, sessionId, memberships } = await requireCaller(context, accessToken);
  if (!companyId && memberships.length > 1) {
    throw new ApiError('malformed_request', 'X-Company-Id is required with several memberships');
  }
  const membership = memberships.find(
    ({ company }) => !companyId || company.id === companyId.toLowerCase(),
  );
  if (!membership) {
    throw new ApiError('not_a_member', `userId ${userId} has no active membership in the company`);
  }
  return { ...context, ...membership, userId, sessionId, companyId: membership.company.id };
}
