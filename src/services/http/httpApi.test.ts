import { createMemoryTokenStorage } from '../../../dev/fakeServices/memoryStorage';
import { createHttpApi } from './httpApi';

const UNAUTHENTICATED = { code: 'unauthenticated', message: '', requestId: '1' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

function buildApiResponse(status, body) {
  return new Response(JSON.stringify(body), { status, headers: { 'X-Request-Id': '1' } });
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

async function setUpApi(respond, fileTransfer = {}) {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockReset()
    .mockImplementation(async (...args) => respond(...args));
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.save({
    userId: 'ada',
    accessToken: 'old-access',
    refreshToken: 'old-refresh',
  });
  const onSessionExpired = jest.fn();
  const api = createHttpApi(
    { baseUrl: '', tokenStorage, fileTransfer },
    { userId: 'ada', companyId: 'harbor', onSessionExpired },
  );
  const sendRequest = (request = { url: '/tasks' }) =>
    api.request(request).catch(error => error.failure);
  return { api, sendRequest, fetchSpy, tokenStorage, onSessionExpired };
}

/** Answers 401 to the old access token, and leaves `/auth/refresh` to `respondToRefresh`. */
function setUpExpiredToken(respondToRefresh) {
  return setUpApi((url, { headers, signal }) => {
    if (url === '/auth/refresh') {
      return respondToRefresh(signal);
    }
    return headers.Authorization === 'Bearer new-access'
      ? buildApiResponse(200, 'ok')
      : buildApiResponse(401, UNAUTHENTICATED);
  });
}

describe('token refresh', () => {
  it('refreshes once for five simultaneous 401s', async () => {
    const { sendRequest, fetchSpy } = await setUpExpiredToken(() =>
      buildApiResponse(200, NEW_TOKENS),
    );

    const results = await Promise.all([1, 2, 3, 4, 5].map(() => sendRequest()));

    expect(results).toEqual(Array(5).fill('ok'));
    expect(fetchSpy.mock.calls.filter(([url]) => url === '/auth/refresh')).toHaveLength(1);
  });

  it("ends the sign-in on our API's 401 from the refresh", async () => {
    const { sendRequest, onSessionExpired } = await setUpExpiredToken(() =>
      buildApiResponse(401, UNAUTHENTICATED),
    );

    await sendRequest();

    expect(onSessionExpired).toHaveBeenCalled();
  });

  it.each([
    ['a timeout', rejectOnAbort],
    ["a proxy's 401", () => new Response('<h1>Sign in to Wi-Fi</h1>', { status: 401 })],
  ])('keeps the sign-in after %s during the refresh', async (_, respondToRefresh) => {
    const { sendRequest, onSessionExpired } = await setUpExpiredToken(respondToRefresh);

    await Promise.all([sendRequest(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('stores no tokens that arrive after a sign-out', async () => {
    const { sendRequest, tokenStorage } = await setUpExpiredToken(async () => {
      await tokenStorage.clear();
      return buildApiResponse(200, NEW_TOKENS);
    });

    await sendRequest();

    expect(await tokenStorage.load()).toBeNull();
  });
});

it("sends nothing with another user's tokens", async () => {
  const { sendRequest, tokenStorage, fetchSpy } = await setUpApi(() => buildApiResponse(200, 'ok'));
  await tokenStorage.save({ userId: 'ben', ...NEW_TOKENS });

  await sendRequest();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('encodes search text in the query string', async () => {
  const { sendRequest } = await setUpApi(url => buildApiResponse(200, url));

  expect(await sendRequest({ url: '/tasks', params: { search: 'a&b=c #1', cursor: '' } })).toBe(
    '/tasks?search=a%26b%3Dc%20%231',
  );
});

it('fails with a timeout after 10 seconds', async () => {
  const { sendRequest } = await setUpApi((_, { signal }) => rejectOnAbort(signal));

  const [failure] = await Promise.all([sendRequest(), jest.advanceTimersByTimeAsync(10_000)]);

  expect(failure.code).toBe('timeout');
});

it("treats a Wi-Fi login page's 200 as a failure", async () => {
  const { sendRequest } = await setUpApi(() => new Response('<h1>Welcome</h1>'));

  expect(await sendRequest()).toMatchObject({ code: 'invalid_response' });
});

it("treats a proxy's 413 as a rejection", async () => {
  const { sendRequest } = await setUpApi(() => new Response('Too large', { status: 413 }));

  expect(await sendRequest()).toMatchObject({ code: 'payload_too_large', status: 413 });
});

describe('cancelling a download', () => {
  async function setUpDownload() {
    const download = jest.fn(({ signal }) => rejectOnAbort(signal));
    const { api } = await setUpApi(null, { download });
    const controller = new AbortController();
    const startDownload = () =>
      api.download({ url: '/exports/company', path: 'a.zip', signal: controller.signal });
    return { download, controller, startDownload };
  }

  it('aborts the running transfer', async () => {
    const { download, controller, startDownload } = await setUpDownload();
    const result = startDownload();
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(result).rejects.toMatchObject({ failure: { code: 'network_error' } });
    expect(download.mock.lastCall[0].signal.aborted).toBe(true);
  });

  it('starts no transfer if it is cancelled while the token loads', async () => {
    const { download, controller, startDownload } = await setUpDownload();
    const result = startDownload();

    controller.abort();

    await expect(result).rejects.toMatchObject({ failure: { code: 'network_error' } });
    expect(download).not.toHaveBeenCalled();
  });
});

it('lets an upload run past 10 seconds while bytes flow', async () => {
  async function upload({ signal, onProgress }) {
    for (const fraction of [0.25, 0.5, 1]) {
      await Promise.race([
        new Promise(resolve => setTimeout(resolve, 9000)),
        rejectOnAbort(signal),
      ]);
      onProgress(fraction);
    }
    return { status: 201, requestId: '1', text: '"stored"' };
  }
  const { api } = await setUpApi(null, { upload });

  const [result] = await Promise.all([
    api.upload({ url: '/archive/uploads' }),
    jest.advanceTimersByTimeAsync(27_000),
  ]);

  expect(result).toBe('stored');
});
