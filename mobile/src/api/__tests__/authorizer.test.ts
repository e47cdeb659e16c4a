import { ApiError } from '../apiError';
import { createAuthorizer } from '../authorizer';

const expiredTokens = { accessToken: 'expired', refreshToken: 'refresh-1' };
const newTokens = { accessToken: 'valid', refreshToken: 'refresh-2' };

function sendRequest(accessToken: string) {
  return accessToken === 'valid'
    ? Promise.resolve('ok')
    : Promise.reject(new ApiError('invalid_access_token'));
}

test('refreshes once for concurrent requests', async () => {
  const refreshTokens = jest.fn().mockResolvedValue(newTokens);
  const authorize = createAuthorizer({ refreshTokens }, expiredTokens);

  const results = await Promise.all([authorize(sendRequest), authorize(sendRequest)]);

  expect(results).toEqual(['ok', 'ok']);
  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('gives up when the refreshed token is refused too', async () => {
  const refreshTokens = jest.fn().mockResolvedValue({ ...expiredTokens });
  const authorize = createAuthorizer({ refreshTokens }, expiredTokens);

  await expect(authorize(sendRequest)).rejects.toMatchObject({ code: 'invalid_access_token' });

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test.each([
  ['invalid_refresh_token', 1],
  ['timeout', 0],
  ['internal_error', 0],
] as const)('a refresh that fails with %s calls onExpire %i times', async (code, expectedCount) => {
  const onExpire = jest.fn();
  const refreshTokens = jest.fn().mockRejectedValue(new ApiError(code));
  const authorize = createAuthorizer({ refreshTokens }, expiredTokens, { onExpire });

  await expect(authorize(sendRequest)).rejects.toMatchObject({ code });

  expect(onExpire).toHaveBeenCalledTimes(expectedCount);
});

test('keeps using the stored refresh token when its successor could not be stored', async () => {
  const refreshTokens = jest.fn().mockResolvedValue(newTokens);
  const onRefresh = jest.fn().mockRejectedValueOnce(new Error('Keystore is busy'));
  const authorize = createAuthorizer({ refreshTokens }, expiredTokens, { onRefresh });
  await expect(authorize(sendRequest)).rejects.toThrow('Keystore is busy');

  await authorize(sendRequest);

  expect(refreshTokens).toHaveBeenNthCalledWith(2, { refreshToken: 'refresh-1' });
});
