import { createApiClient, readData, REQUEST_TIMEOUT_MS } from './client';

function createResponse(status, body, contentType = 'application/json') {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': contentType } });
}

function createTestClient(fetch) {
  const onUnauthorized = jest.fn();
  return {
    onUnauthorized,
    api: createApiClient({
      apiUrl: 'https://api.karite.test',
      token: 'token',
      fetch,
      onUnauthorized,
    }),
  };
}

afterEach(() => jest.useRealTimers());

it('sends the token as a bearer header', async () => {
  const fetch = jest.fn(async () => createResponse(200, {}));

  await createTestClient(fetch).api.GET('/me');

  expect(fetch.mock.calls[0][1].headers.get('Authorization')).toBe('Bearer token');
});

it("rejects with the server's error code", async () => {
  const { api } = createTestClient(async () =>
    createResponse(429, { error: { code: 'rate_limited', retryAfterSeconds: 30 } }),
  );

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

it.each([
  [REQUEST_TIMEOUT_MS - 1, undefined],
  [REQUEST_TIMEOUT_MS, 'timeout'],
])('after %i ms without a response has the error code %s', async (elapsedMs, expectedCode) => {
  jest.useFakeTimers();
  const { api } = createTestClient(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  let errorCode;
  api.GET('/me').catch((error) => (errorCode = error.code));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(errorCode).toBe(expectedCode);
});

it('repeats a GET after a dropped connection', async () => {
  const fetch = jest
    .fn()
    .mockRejectedValueOnce(new TypeError('reset'))
    .mockResolvedValue(createResponse(200, { id: 'user' }));

  expect(await readData(createTestClient(fetch).api.GET('/me'))).toEqual({ id: 'user' });
});

it('does not repeat a POST', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('reset'));

  await Promise.allSettled([createTestClient(fetch).api.POST('/auth/sign-out')]);

  expect(fetch).toHaveBeenCalledTimes(1);
});

it("reports the server's 401", async () => {
  const { api, onUnauthorized } = createTestClient(async () =>
    createResponse(401, { error: { code: 'unauthorized' } }),
  );

  await Promise.allSettled([api.GET('/me')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it.each([200, 401, 502])(
  "treats a captive portal's HTML with status %i as offline",
  async (status) => {
    const { api } = createTestClient(async () => createResponse(status, '<html>', 'text/html'));

    await expect(api.GET('/me')).rejects.toMatchObject({ code: 'offline' });
  },
);

it.each(['{"records":', ''])('treats the truncated body %j as offline', async (body) => {
  const { api } = createTestClient(
    async () => new Response(body, { headers: { 'Content-Type': 'application/json' } }),
  );

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'offline' });
});
