import { createTestProfile } from '@/testing/fakeAccount';
import { createBackendAccount, createTestBackend, createUniqueEmail } from '@/testing/testBackend';
import { TEST_PASSWORD } from '../../accounts/createAccount';

const backend = createTestBackend();
const { authApi, readCode } = backend;
const client = { language: 'en', deviceName: 'Pixel 10' } as const;
const NEW_PASSWORD = 'a different password';

function signIn(email: string, password = TEST_PASSWORD) {
  return authApi.signIn({ ...client, email, password });
}

async function startSignUp(email = createUniqueEmail()) {
  const { verificationId } = await authApi.startSignUp({ ...client, email, password: TEST_PASSWORD });
  return { verificationId, code: await readCode(email), passkey: null };
}

test('a code works once', async () => {
  const confirmation = await startSignUp();
  await authApi.confirmSignUp(confirmation);

  await expect(authApi.confirmSignUp(confirmation)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a code expires after five wrong attempts', async () => {
  const confirmation = await startSignUp();
  const incorrectCode = confirmation.code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(authApi.confirmSignUp({ ...confirmation, code: incorrectCode })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  }

  await expect(authApi.confirmSignUp(confirmation)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a pending sign-up expires when its address is taken', async () => {
  const email = createUniqueEmail();
  const confirmation = await startSignUp(email);

  await authApi.confirmSignUp(await startSignUp(email));

  await expect(authApi.confirmSignUp(confirmation)).rejects.toMatchObject({ code: 'code_expired' });
});

test('a sign-up with a known address answers like any other', async () => {
  const { email } = await createBackendAccount(backend);

  const { verificationId } = await authApi.startSignUp({ ...client, email, password: NEW_PASSWORD });

  await expect(authApi.confirmSignUp({ verificationId, code: 'none', passkey: null })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test.each([
  ['email', { email: 'anna@', password: TEST_PASSWORD }],
  ['password', { email: createUniqueEmail(), password: '123456789' }],
])('a sign-up names its invalid %s', async (field, credentials) => {
  await expect(authApi.startSignUp({ ...client, ...credentials })).rejects.toMatchObject({
    code: 'invalid_field',
    details: { field },
  });
});

test('a sign-in ignores the case of the address', async () => {
  const { email, userId } = await createBackendAccount(backend);

  expect(await signIn(` ${email.toUpperCase()} `)).toMatchObject({ userId, email, isOnboarded: false });
});

test("a sign-in sets the language of the account's mail", async () => {
  const { email, apis } = await createBackendAccount(backend);

  await authApi.signIn({ ...client, email, password: TEST_PASSWORD, language: 'de' });

  expect(await apis.accountApi.getAccount()).toMatchObject({ language: 'de' });
});

test('a sign-in reports an account with a profile as onboarded', async () => {
  const { email } = await createBackendAccount(backend, (userId) => ({ profile: createTestProfile(userId) }));

  expect(await signIn(email)).toMatchObject({ isOnboarded: true });
});

test('a wrong password and an unknown address fail alike', async () => {
  const { email } = await createBackendAccount(backend);

  await expect(signIn(email, NEW_PASSWORD)).rejects.toMatchObject({ code: 'invalid_credentials' });
  await expect(signIn(createUniqueEmail())).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('the eleventh failed sign-in is rate-limited', async () => {
  const email = createUniqueEmail();
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(email)));

  await expect(signIn(email)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a refresh can be repeated after a lost response', async () => {
  const { refreshToken } = (await createBackendAccount(backend)).tokens;
  await authApi.refreshTokens({ refreshToken });

  await expect(authApi.refreshTokens({ refreshToken })).resolves.toHaveProperty('accessToken');
});

test('reusing a refresh token after its successor revokes the auth session', async () => {
  const { tokens, apis } = await createBackendAccount(backend);
  const { refreshToken } = await authApi.refreshTokens({ refreshToken: tokens.refreshToken });
  await authApi.refreshTokens({ refreshToken });

  await expect(authApi.refreshTokens({ refreshToken: tokens.refreshToken })).rejects.toThrow();

  await expect(apis.accountApi.getAccount()).rejects.toMatchObject({ code: 'invalid_refresh_token' });
});

test('a password reset replaces the password', async () => {
  const { email, userId } = await createBackendAccount(backend);
  const { verificationId } = await authApi.startPasswordReset({ email, language: 'en' });

  await authApi.confirmPasswordReset({
    verificationId,
    code: await readCode(email),
    newPassword: NEW_PASSWORD,
    deviceName: client.deviceName,
  });

  await expect(signIn(email)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(await signIn(email, NEW_PASSWORD)).toMatchObject({ userId });
});
