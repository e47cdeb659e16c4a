import type { Route } from '@playwright/test';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createDemoAccount, createEmailAddress, createTestAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
import type { Phone } from '../support/phone';
import { waitForText, type Scenarios } from '../support/scenario';

/** A row's label continues with its subtitle. */
async function pressRow({ page }: Phone, title: string) {
  await page.getByRole('button', { name: title }).click();
}

export const accountScenarios: Scenarios = {
  async 'signed out'({ openPhone, t, capture }) {
    const phone = await openPhone();
    const { page } = phone;
    await phone.launch();
    await capture(phone, 'welcome');
    for (const name of ['data', 'privacy', 'disclaimer', 'imprint'] as const) {
      await page.getByRole('link', { name: t(`legal:${name}.shortTitle`) }).click();
      await page.getByRole('heading', { name: t(`legal:${name}.title`) }).waitFor();
      await capture(phone, `legal-${name}`);
      await phone.press(t('back'));
    }

    await phone.press(t('account:signUp.action'));
    await phone.fill(t('account:fields.email'), createEmailAddress());
    await capture(phone, 'sign-up');
    await page.getByRole('radio', { name: t('account:fields.withPasskey') }).click();
    await capture(phone, 'sign-up-passkey');
    await phone.press(t('account:code.send'));
    await phone.fill(t('account:code.label'), '381');
    await capture(phone, 'sign-up-code');

    await phone.launch('/sign-in');
    await phone.setOnline(false);
    await phone.fill(t('account:fields.email'), 'anna@example.org');
    await phone.fill(t('account:fields.password'), TEST_PASSWORD);
    await phone.press(t('account:signIn.action'));
    await waitForText(phone, t('account:errors.offline'));
    await capture(phone, 'sign-in-offline');
    await phone.press(t('account:signIn.forgotPassword'));
    await phone.fill(t('account:fields.newPassword'), 'short');
    await phone.press(t('account:code.send'));
    await waitForText(phone, t('validation:passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }));
    await capture(phone, 'sign-in-reset-invalid');
  },

  async 'account settings'({ openPhone, t, capture }) {
    const phone = await openPhone(await createTestAccount());
    await addVirtualAuthenticator(phone);
    await phone.launch('/settings');
    await pressRow(phone, t('account:security.title'));
    await waitForText(phone, t('account:sessions.current'));
    await capture(phone, 'account-security');
    await pressRow(phone, t('account:passkeys.add'));
    await phone.fill(t('account:fields.currentPassword'), TEST_PASSWORD);
    await capture(phone, 'account-add-passkey');
    await phone.press(t('account:passkeys.add'));
    await waitForText(phone, t('account:passkeys.createdAt', { date: '' }));
    await capture(phone, 'account-security-passkey');
    await pressRow(phone, t('account:changePassword.title'));
    await waitForText(phone, t('account:fields.newPassword'));
    await capture(phone, 'account-change-password');
    await phone.press(t('close'));
    await pressRow(phone, t('account:changeEmail.title'));
    await waitForText(phone, t('account:changeEmail.label'));
    await capture(phone, 'account-change-email');

    await phone.setOnline(false);
    await phone.launch('/settings');
    await pressRow(phone, t('account:security.title'));
    await waitForText(phone, t('account:security.offlineHint'));
    await capture(phone, 'account-security-offline');
    await phone.press(t('back'));
    await pressRow(phone, t('account:deletion.title'));
    await phone.fill(t('account:deletion.prompt', { word: 'DELETE' }), 'DELETE');
    await capture(phone, 'account-delete');
    await phone.press(t('back'));
    await pressRow(phone, t('account:signOut.action'));
    const removalSwitch = phone.page.getByRole('switch', { name: t('account:signOut.removeDiary') });
    await removalSwitch.click();
    await capture(phone, 'account-sign-out');
    await removalSwitch.click();
    await phone.press(t('account:signOut.action'));
    await phone.page.getByRole('button', { name: t('account:localDiaries.link') }).waitFor();
    await capture(phone, 'welcome-signed-out');
    await phone.press(t('account:localDiaries.link'));
    await waitForText(phone, t('account:removal.action'));
    await capture(phone, 'account-local-diaries');
  },

  async 'app lock and faults'({ openPhone, t, capture }) {
    const account = await createTestAccount();
    const phone = await openPhone(account);
    const { page } = phone;
    await account.apis.accountApi.deleteAccount();
    await phone.launch();
    await waitForText(phone, t('sync:showDetails'));
    await capture(phone, 'account-deleted-home');
    await phone.press(t('sync:showDetails'));
    await waitForText(phone, t('account:deletion.exportFirst'));
    await capture(phone, 'account-deleted');
    await phone.press(t('back'));

    page.once('dialog', (dialog) => void dialog.accept());
    await phone.press(t('appLock:offer.accept'));
    await expect(page.getByText(t('appLock:offer.title'))).toBeHidden();
    await phone.launch();
    await waitForText(phone, t('appLock:locked.title'));
    await capture(phone, 'app-lock');

    // SQLite runs in a worker in the browser preview.
    await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
    await phone.launch();
    await phone.press(t('retry'));
    await page.getByRole('alert').waitFor();
    await capture(phone, 'database-error');
  },

  async 'sync states'({ openPhone, t, capture }) {
    const account = await createDemoAccount({ dayCount: 730, hasDailyEntries: true });
    const phone = await openPhone();
    const { page } = phone;
    const laterPagesUrl = `${API_URL}/sync/pull?since=*`;
    const secondPageRoute = new Promise<Route>(
      (resolve) => void page.route(laterPagesUrl, resolve, { times: 1 }),
    );
    await phone.launch('/sign-in');
    await phone.fill(t('account:fields.email'), account.email);
    await phone.fill(t('account:fields.password'), TEST_PASSWORD);
    await phone.press(t('account:signIn.action'));
    await page.getByRole('progressbar', { name: t('sync:firstPull.title') }).waitFor();
    await capture(phone, 'sync-first-pull');
    await phone.setOnline(false);
    await (await secondPageRoute).abort();
    await waitForText(phone, t('sync:firstPull.errorTitle'));
    await capture(phone, 'sync-first-pull-offline');

    await phone.setOnline(true);
    await pressRow(phone, t('sync:conditions.synced.title'));
    await waitForText(phone, t('sync:waitingChanges'));
    await capture(phone, 'sync');

    const results = [{ status: 'rejected', code: 'invalid_field', field: 'measuredAt' }];
    await page.route(`${API_URL}/sync/push`, (route) => route.fulfill({ json: { results } }));
    await phone.launch('/weight/new');
    await phone.press(t('save'));
    await phone.press(t('sync:showDetails'));
    await waitForText(phone, t('sync:rejected.invalidField'));
    await capture(phone, 'sync-rejected');
  },
};
