import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createEmailAddress, createTestAccount, readCode } from './support/accounts';
import { waitUntilSynced } from './support/diary';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';
import type { Phone } from './support/phone';
import { completeOnboarding } from './support/signUp';

const NEW_PASSWORD = 'a different password';

async function expectHome({ page }: Phone) {
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

async function openSecurity(phone: Phone) {
  await phone.press('Settings');
  await phone.press(/^Sign-in and security/);
}

async function signOut(phone: Phone) {
  await phone.launch('/account/sign-out');
  await phone.press('Sign out');
  await phone.press('Sign in');
}

async function signUpWithPasskey(phone: Phone) {
  const { page } = phone;
  const email = createEmailAddress();
  await addVirtualAuthenticator(phone);
  await phone.launch();
  await phone.press('Create account');
  await phone.fill('E-mail address', email);
  await page.getByRole('radio', { name: 'With a passkey' }).click();
  await phone.press('Send code');
  await phone.fill('6-digit code', await readCode(email));
  await completeOnboarding(phone);
  await waitUntilSynced(phone);
}

test('signs up with a passkey, and signs in again without typing an address', async ({ openPhone }) => {
  const phone = await openPhone();
  await signUpWithPasskey(phone);
  await signOut(phone);

  await phone.press('Use a passkey');

  await expectHome(phone);
});

test('the only passkey can be removed once a password is set', async ({ openPhone }) => {
  const phone = await openPhone();
  await signUpWithPasskey(phone);
  await openSecurity(phone);
  await expect(phone.page.getByText('This passkey is your only way to sign in')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Remove the passkey' })).toHaveCount(0);

  await phone.press('Set a password');
  await phone.fill('New password', NEW_PASSWORD);
  await phone.press('Save');
  await phone.press(/^Remove the passkey/);
  await phone.fill('Current password', NEW_PASSWORD);
  await phone.press('Remove passkey');

  await expect(phone.page.getByText('Passkey removed')).toBeVisible();
});

test('a passkey that was added in Settings signs in', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await addVirtualAuthenticator(phone);
  await openSecurity(phone);
  await phone.press(/^Add a passkey/);
  await phone.fill('Current password', TEST_PASSWORD);
  await phone.press('Add a passkey');
  await expect(phone.page.getByText('Passkey added')).toBeVisible();
  await signOut(phone);

  await phone.press('Use a passkey');

  await expectHome(phone);
});

test('a password reset signs this phone in and the other one out', async ({ openPhone }) => {
  const account = await createTestAccount();
  const otherPhone = await openPhone(account);
  const phone = await openPhone();

  await phone.launch('/sign-in');
  await phone.press('Forgot your password?');
  await phone.fill('New password', NEW_PASSWORD);
  await phone.fill('E-mail address', account.email);
  await phone.press('Send code');
  await phone.fill('6-digit code', await readCode(account.email));

  await expectHome(phone);
  await expect(otherPhone.page.getByText('You were signed out')).toBeVisible();
});

test('a changed address signs in', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  const email = createEmailAddress();
  await openSecurity(phone);
  await phone.press(/^Change e-mail address/);
  await phone.fill('New e-mail address', email);
  await phone.fill('Current password', TEST_PASSWORD);
  await phone.press('Send code');
  await phone.fill('6-digit code', await readCode(email));
  await expect(phone.page.getByText('E-mail address changed')).toBeVisible();
  await signOut(phone);

  await phone.signIn(email);

  await expectHome(phone);
});

test('a deletion whose response is lost still wipes the phone', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await phone.page.route(`${API_URL}/account`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await phone.launch('/account/delete');
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.press('Delete account permanently');

  await expect(phone.page.getByText('Your account and all its data have been deleted.')).toBeVisible();
});
