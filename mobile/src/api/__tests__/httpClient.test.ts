import { createHttpAccountApi } from '../accountApi';
import { createRequestSender } from '../httpClient';
import { createHttpPhotoApi } from '../photoApi';

const fetchMock = jest.spyOn(globalThis, 'fetch');
const send = createRequestSender('http://localhost', 'token-1');
const accountApi = createHttpAccountApi(send);

jest.useFakeTimers();

function createHtmlResponse(status: number) {
  return new Response('<html>Wi-Fi login</html>', { status, headers: { 'Content-Type': 'text/html' } });
}

test('sends the access token and the schema version', async () => {
  fetchMock.mockResolvedValueOnce(new Response(null, { status: 204 }));

  await accountApi.signOut();

  const request = fetchMock.mock.lastCall?.[0] as Request;
  expect(Object.fromEntries(request.headers)).toEqual({
    authorization: 'Bearer token-1',
    'x-schema-version': '1',
  });
});

test('reports a network failure as offline', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('fetch failed'));

  await expect(accountApi.getAccount()).rejects.toMatchObject({ code: 'offline' });
});

test('times out after 15 s when the body stalls', async () => {
  fetchMock.mockImplementationOnce((_, init) => {
    const body = new ReadableStream({
      start: (stream) => init?.signal?.addEventListener('abort', () => stream.error(new Error('aborted'))),
    });
    return Promise.resolve(new Response(body));
  });

  const assertion = expect(accountApi.getAccount()).rejects.toMatchObject({ code: 'timeout' });
  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
});

test('reads the code and Retry-After of a problem', async () => {
  const headers = { 'Content-Type': 'application/problem+json', 'Retry-After': '90' };
  fetchMock.mockResolvedValueOnce(new Response('{"code":"rate_limited"}', { status: 429, headers }));

  await expect(accountApi.getAccount()).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 90 },
  });
});

test.each([
  [200, 'invalid_response'],
  [401, 'invalid_response'],
  [502, 'service_unavailable'],
])('reports an HTML page with status %i as %s', async (status, code) => {
  fetchMock.mockResolvedValueOnce(createHtmlResponse(status));

  await expect(accountApi.getAccount()).rejects.toMatchObject({ code });
});

test('does not take an empty 200 response as a confirmed deletion', async () => {
  fetchMock.mockResolvedValueOnce(new Response(''));

  await expect(accountApi.deleteAccount()).rejects.toMatchObject({ code: 'invalid_response' });
});

test('does not take an HTML page as a photo', async () => {
  fetchMock.mockResolvedValueOnce(createHtmlResponse(200));

  await expect(createHttpPhotoApi(send).downloadPhoto('key')).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
