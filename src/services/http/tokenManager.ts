import type { ApiOptions } from '../api';
import { FailureError, hasFailureCode, rethrowAsStorageError } from '../failure';
import type { StoredTokens, TokenStorage } from '../storage';
import { parseResponse, sendJson } from './transport';

export interface TokenManager {
  getAccessToken(): Promise<string>;
  /** Returns a token to replace `rejectedToken`. Simultaneous callers share one refresh. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export function createTokenManager(
  baseUrl: string,
  tokenStorage: TokenStorage,
  { userId, onSessionExpired }: ApiOptions,
): TokenManager {
  let tokens: StoredTokens | undefined;
  let pendingRefresh: Promise<StoredTokens> | undefined;

  async function getTokens(): Promise<StoredTokens> {
    const storedTokens = tokens ?? (await tokenStorage.load().catch(rethrowAsStorageError));
    if (storedTokens?.userId !== userId) {
      onSessionExpired();
      const message = `no tokens are stored for userId ${userId}`;
      throw new FailureError({ code: 'unauthenticated', status: 401, message });
    }
    tokens ??= storedTokens;
    return tokens;
  }

  async function refreshTokens(oldTokens: StoredTokens): Promise<StoredTokens> {
    const body = { refreshToken: oldTokens.refreshToken };
    try {
      const response = await sendJson(`${baseUrl}/auth/refresh`, { method: 'POST', body });
      const newTokens = { ...oldTokens, ...parseResponse<object>(response) };
      // The user may have signed out while the request was in flight.
      const storedTokens = await tokenStorage.load().catch(rethrowAsStorageError);
      if (storedTokens?.refreshToken === oldTokens.refreshToken) {
        await tokenStorage.save(newTokens).catch(rethrowAsStorageError);
        tokens = newTokens;
      } else {
        tokens = undefined;
      }
      return newTokens;
    } catch (error) {
      if (hasFailureCode(error, 'unauthenticated')) {
        onSessionExpired();
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  return {
    getAccessToken: async () => (await getTokens()).accessToken,
    async refreshAccessToken(rejectedToken) {
      const currentTokens = await getTokens();
      if (currentTokens.accessToken !== rejectedToken) {
        return currentTokens.accessToken;
      }
      pendingRefresh ??= refreshTokens(currentTokens);
      return (await pendingRefresh).accessToken;
    },
  };
}
