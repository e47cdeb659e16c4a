import { expect } from '@playwright/test';
import { createDemoGroup, DEMO_MESSAGES } from '@etappe/dev/accounts/demoGroup';
import { createGroup, postMessage } from '@etappe/dev/accounts/groups';
import { apiServices, createDemoAccount, readCode } from '../support/accounts';
import { API_URL } from '../support/environment';
import { createNamedAccount, NINE_NAMES, submitInviteCode } from '../support/group';
import { waitForText, type Scenarios } from '../support/scenario';

export const groupScenarios: Scenarios = {
  async 'group: creating one'({ openPhone, capture, t }) {
    const phone = await openPhone(await createNamedAccount('Anna'));
    const { page } = phone;
    await phone.setOnline(false);
    await phone.openTab(t('tabs.group'));
    await waitForText(phone, t('group:offlineHint'));
    await capture(phone, 'group-offline');

    await phone.setOnline(true);
    await waitForText(phone, t('group:intro.title'));
    await capture(phone, 'group-intro');

    await submitInviteCode(phone, t, 'AAAA-AAAA');
    await waitForText(phone, t('group:errors.invalid_invite_code'));
    await capture(phone, 'group-join');
    await phone.press(t('close'));
    await phone.pressInDialog(t('discard.confirm'));

    await phone.press(t('group:create.title'));
    await phone.fill(t('group:nameLabel'), 'Sonntagsrunde');
    await page.getByRole('checkbox').click();
    await capture(phone, 'group-create');

    await phone.press(t('group:create.submit'));
    await waitForText(phone, t('group:feed.noMembers.title'));
    await capture(phone, 'group-empty');

    await phone.press(t('group:invite.open'));
    await waitForText(phone, t('group:invite.hint'));
    await capture(phone, 'group-invite');
  },

  async 'group: conversation'({ openPhone, capture, t, language }) {
    const anna = await createDemoAccount();
    await createDemoGroup(apiServices, readCode, anna, language);
    const [, question, reply] = DEMO_MESSAGES[language];
    const phone = await openPhone(anna);
    const { page } = phone;

    await phone.openTab(t('tabs.group'));
    await waitForText(phone, reply);
    await expect(page.getByRole('tab', { name: t('tabs.group'), exact: true })).toBeVisible();
    await capture(phone, 'group-feed');

    await page.getByText(question).click();
    await waitForText(phone, t('group:actions.reportPost.label'));
    await capture(phone, 'group-post-options');
    await phone.pressInDialog(t('close'));

    await phone.press(t('group:details.open'));
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();
    await capture(phone, 'group-details');

    await phone.press(t('back'));
    await waitForText(phone, t('group:milestone.offer.message'));
    await capture(phone, 'group-milestone-offer');
    await phone.press(t('group:milestone.offer.dismiss'));

    await phone.setOnline(false);
    await phone.fill(t('group:composer.label'), reply);
    await phone.press(t('group:composer.send'));
    await expect(page.getByText(t('group:errors.offline'))).toHaveCount(2);
    await capture(phone, 'group-feed-offline');
  },

  async 'group: managing it'({ openPhone, capture, t }) {
    const owner = await createNamedAccount('Anna');
    await createGroup(owner, [await createNamedAccount('Mira')]);
    const phone = await openPhone(owner);
    const { page } = phone;
    await phone.openTab(t('tabs.group'));
    await phone.press(t('group:details.open'));

    await phone.press('Mira');
    await waitForText(phone, t('group:actions.remove.label'));
    await capture(phone, 'group-member-options');
    await phone.pressInDialog(t('close'));

    await phone.press(t('group:actions.dissolve.label'));
    await waitForText(phone, t('group:actions.dissolve.title'));
    await capture(phone, 'group-dissolve');
    await phone.pressInDialog(t('cancel'));

    await phone.press(t('group:rename'));
    await expect(page.getByRole('textbox', { name: t('group:nameLabel') })).toBeVisible();
    await capture(phone, 'group-rename');

    await page.route(`${API_URL}/group`, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
    await phone.launch('/group');
    await waitForText(phone, t('account:errors.service_unavailable'));
    await capture(phone, 'group-error');

    // The request stays unanswered.
    await page.route(`${API_URL}/group`, () => undefined);
    await phone.launch('/group');
    await expect(page.getByRole('heading', { name: t('tabs.group'), exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(phone, 'group-loading');
  },

  async 'group: full, then removed'({ openPhone, capture, t, language }) {
    const account = await createNamedAccount('Anna');
    const [owner = account, ...members] = await Promise.all(NINE_NAMES.map(createNamedAccount));
    await createGroup(owner, [...members, account], 'Die unermüdlichen Sonntagsspaziergänger');
    for (const member of members)
      await postMessage(member, `${DEMO_MESSAGES[language].join(' ')} ${'W'.repeat(60)}`);
    const phone = await openPhone(account);

    await phone.openTab(t('tabs.group'));
    await waitForText(phone, 'WWW');
    await phone.fill(t('group:composer.label'), DEMO_MESSAGES[language][0].repeat(9));
    await capture(phone, 'group-feed-full');

    await phone.press(t('group:details.open'));
    await waitForText(phone, t('group:members.owner'));
    await capture(phone, 'group-details-full');

    await owner.apis.groupApi.removeMember(account.userId);
    await waitForText(phone, t('group:departure.removed'));
    await capture(phone, 'group-removed');
  },
};
