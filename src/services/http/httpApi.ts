import type { Api, ApiOptions, ApiRequest, DownloadRequest } from '../api';
import { hasFailureCode } from '../failure';
import type { TokenStorage } from '../storage';
import { connectRealtimeSocket } from './realtimeSocket';
import { createTokenManager } from './tokenManager';
import {
  parseResponse,
  sendJson,
  sendWithTimeout,
  type FileTransfer,
  type RawResponse,
  type TransferOptions,
} from './transport';

interface HttpApiDependencies {
  baseUrl: string;
  tokenStorage: TokenStorage;
  fileTransfer: FileTransfer;
}

export function createHttpApi(
  { baseUrl, tokenStorage, fileTransfer }: HttpApiDependencies,
  options: ApiOptions,
): Api {
  const { userId, companyId } = options;
  const tokenManager = createTokenManager(baseUrl, tokenStorage, options);

  function buildUrl({ url, params = {} }: ApiRequest): string {
    const query = Object.entries(params)
      .filter(([, value]) => value !== undefined && value !== null && value !== '')
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    return query.length > 0 ? `${baseUrl}${url}?${query.join('&')}` : baseUrl + url;
  }

  function buildHeaders(accessToken: string): Record<string, string> {
    return {
      Authorization: `Bearer ${accessToken}`,
      ...(companyId && { 'X-Company-Id': companyId }),
    };
  }

  /** Sends with the access token, and once more with a refreshed token after a 401. */
  async function sendAuthorized<Body>(
    send: (headers: Record<string, string>) => Promise<RawResponse>,
  ): Promise<Body> {
    if (!userId) {
      return parseResponse(await send({}));
    }
    const accessToken = await tokenManager.getAccessToken();
    try {
      return parseResponse(await send(buildHeaders(accessToken)));
    } catch (error) {
      if (!hasFailureCode(error, 'unauthenticated')) {
        throw error;
      }
      const refreshedToken = await tokenManager.refreshAccessToken(accessToken);
      return parseResponse(await send(buildHeaders(refreshedToken)));
    }
  }

  function transferFile<Body>(
    request: Omit<DownloadRequest, 'path'>,
    transfer: (transferOptions: TransferOptions) => Promise<RawResponse>,
  ): Promise<Body> {
    return sendAuthorized(headers =>
      sendWithTimeout(
        (signal, resetTimeout) =>
          transfer({
            url: buildUrl(request),
            headers,
            signal,
            onProgress: fraction => {
              resetTimeout();
              request.onProgress?.(fraction);
            },
          }),
        request.idleTimeoutMs,
        request.signal,
      ),
    );
  }

  return {
    request: request =>
      sendAuthorized(headers => sendJson(buildUrl(request), { ...request, headers })),
    upload: request =>
      transferFile(request, transfer => fileTransfer.upload({ ...request, ...transfer })),
    download: request =>
      transferFile(request, transfer => fileTransfer.download({ ...request, ...transfer })),
    subscribe: listener => connectRealtimeSocket(baseUrl, companyId, tokenManager, listener),
  };
}
