import type { AccountApi } from '@/api/accountApi';
import { createAuthorizer } from '@/api/authorizer';
import { createBackendAccount, createTestBackend, createUniqueEmail } from '@/testing/testBackend';
import { TEST_PASSWORD } from '../../accounts/createAccount';

const backend = createTestBackend();
const reauthentication = { method: 'password', password: TEST_PASSWORD } as const;
const newPassword = 'a different password';

async function createAccountWithTwoPhones() {
  const { email, apis } = await createBackendAccount(backend);
  const { tokens } = await backend.authApi.signIn({
    email,
    password: TEST_PASSWORD,
    language: 'en',
    deviceName: 'iPhone 17',
  });
  const otherApis = backend.createAuthorizedApis(createAuthorizer(backend.authApi, tokens));
  return { accountApi: apis.accountApi, otherAccountApi: otherApis.accountApi };
}

async function requestEmailChangeCode(accountApi: AccountApi, email: string) {
  const { verificationId } = await accountApi.startEmailChange({ reauthentication, email });
  return { verificationId, code: await backend.readCode(email) };
}

test('a sign-out ends only its own auth session', async () => {
  const { accountApi, otherAccountApi } = await createAccountWithTwoPhones();

  await accountApi.signOut();

  expect(await otherAccountApi.listAuthSessions()).toMatchObject([
    { deviceName: 'iPhone 17', isCurrent: true },
  ]);
});

test('a revoked phone is signed out at once', async () => {
  const { accountApi, otherAccountApi } = await createAccountWithTwoPhones();

  for (const { id, isCurrent } of await accountApi.listAuthSessions()) {
    if (!isCurrent) await accountApi.revokeAuthSession(id);
  }

  await expect(otherAccountApi.getAccount()).rejects.toMatchObject({ code: 'invalid_refresh_token' });
});

test('a password change signs the other phones out', async () => {
  const { accountApi } = await createAccountWithTwoPhones();

  await accountApi.changePassword({ reauthentication, newPassword });

  expect(await accountApi.listAuthSessions()).toMatchObject([{ isCurrent: true }]);
});

test('a password change requires the current password', async () => {
  const { accountApi } = (await createBackendAccount(backend)).apis;

  const change = accountApi.changePassword({
    reauthentication: { method: 'password', password: newPassword },
    newPassword,
  });

  await expect(change).rejects.toMatchObject({ code: 'reauthentication_failed' });
});

test('an address changes with the code that the new one receives', async () => {
  const { accountApi } = (await createBackendAccount(backend)).apis;
  const email = createUniqueEmail();

  await accountApi.confirmEmailChange(await requestEmailChangeCode(accountApi, email));

  expect(await accountApi.getAccount()).toMatchObject({ email });
});

test('another account cannot confirm an address change', async () => {
  const { accountApi } = (await createBackendAccount(backend)).apis;
  const { accountApi: otherAccountApi } = (await createBackendAccount(backend)).apis;
  const submission = await requestEmailChangeCode(accountApi, createUniqueEmail());

  await expect(otherAccountApi.confirmEmailChange(submission)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('a password change cancels a pending address change', async () => {
  const { accountApi } = (await createBackendAccount(backend)).apis;
  const submission = await requestEmailChangeCode(accountApi, createUniqueEmail());

  await accountApi.changePassword({ reauthentication, newPassword });

  await expect(accountApi.confirmEmailChange(submission)).rejects.toMatchObject({ code: 'code_expired' });
});

test('the export holds the address and the consent', async () => {
  const { apis, email } = await createBackendAccount(backend);

  expect(await apis.accountApi.exportAccount()).toMatchObject({
    account: { email, hasPassword: true, consent: { version: 'dev' } },
    passkeys: [],
  });
});

test('another phone learns that the account was deleted', async () => {
  const { accountApi, otherAccountApi } = await createAccountWithTwoPhones();

  await accountApi.deleteAccount();

  await expect(otherAccountApi.getAccount()).rejects.toMatchObject({ code: 'account_deleted' });
});
