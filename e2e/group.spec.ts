import { createGroup, postMessage, postMilestone } from '@etappe/dev/accounts/groups';
import { createDemoAccount } from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test, type Fixtures } from './support/fixtures';
import { createNamedAccount, submitInviteCode } from './support/group';

async function createOwnerAndMember() {
  const [owner, member] = await Promise.all([createNamedAccount('Anna'), createNamedAccount('Mira')]);
  await createGroup(owner, [member]);
  return { owner, member };
}

async function openGroupTab(openPhone: Fixtures['openPhone'], account: { email: string }) {
  const phone = await openPhone(account);
  await phone.openTab('Group');
  return phone;
}

test('two people form a group and talk live', async ({ openPhone, t }) => {
  const ownerPhone = await openGroupTab(openPhone, await createNamedAccount('Anna'));
  await ownerPhone.press('Create a group');
  await ownerPhone.fill('Group name', 'Sunday walkers');
  await ownerPhone.page.getByRole('checkbox').click();
  await ownerPhone.press('Create');
  await ownerPhone.press('Invite');
  const inviteCode = await ownerPhone.page.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
  await ownerPhone.pressInDialog('Close');

  const memberPhone = await openGroupTab(openPhone, await createNamedAccount('Mira'));
  await submitInviteCode(memberPhone, t, inviteCode.toLowerCase());
  await memberPhone.fill('Write a message', '<b>Hello</b> & welcome');
  await memberPhone.press('Send');

  await expect(ownerPhone.page.getByText('2 of 10')).toBeVisible();
  await expect(ownerPhone.page.getByText('<b>Hello</b> & welcome')).toBeVisible();
});

test('a retry after a lost response posts once', async ({ openPhone }) => {
  const { owner, member } = await createOwnerAndMember();
  const phone = await openGroupTab(openPhone, member);
  await expect(phone.page.getByText('No posts yet')).toBeVisible();
  await phone.page.route(`${API_URL}/group/posts`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await phone.fill('Write a message', 'Only once');
  await phone.press('Send');
  await expect(phone.page.getByText(/^Not sent/)).toBeVisible();
  await phone.page.unrouteAll();

  await phone.press('Send');

  await expect(phone.page.getByRole('textbox')).toBeEmpty();
  expect((await owner.apis.groupApi.listPosts()).posts).toHaveLength(1);
});

test('the feed catches up after being offline', async ({ openPhone }) => {
  const { owner, member } = await createOwnerAndMember();
  const phone = await openGroupTab(openPhone, member);
  await expect(phone.page.getByText('No posts yet')).toBeVisible();

  await phone.setOnline(false);
  await expect(phone.page.getByText('Offline – group unavailable')).toBeVisible();
  await postMilestone(owner, -10);
  await phone.setOnline(true);

  await expect(phone.page.getByText('Anna reached a milestone')).toBeVisible();
  await expect(phone.page.getByText('Offline – group unavailable')).toBeHidden();
});

test('scrolling reaches the oldest of 60 posts', async ({ openPhone }) => {
  const { owner, member } = await createOwnerAndMember();
  for (let index = 1; index <= 60; index += 1) await postMessage(owner, `Post ${index}`);
  const { page } = await openGroupTab(openPhone, member);
  await page.getByText('Post 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Post 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 60_000 });
});

test('a removed member is told at once', async ({ openPhone }) => {
  const { owner, member } = await createOwnerAndMember();
  const phone = await openGroupTab(openPhone, member);
  await phone.press('Group details');
  await expect(phone.page.getByText('Group rules')).toBeVisible();

  await owner.apis.groupApi.removeMember(member.userId);

  await expect(phone.page.getByText(/^You were removed from your group/)).toBeVisible();
});

test('a milestone sends only the percentage', async ({ openPhone }) => {
  const account = await createDemoAccount();
  await createGroup(account);
  await account.apis.groupApi.setSharing({ shareWeightPercent: true });
  const phone = await openGroupTab(openPhone, account);
  const request = phone.page.waitForRequest(
    (candidate) => candidate.method() === 'POST' && candidate.url().endsWith('/group/posts'),
  );

  await phone.press('Tell the group');
  await phone.pressInDialog('Share');

  await expect(phone.page.getByText('You reached a milestone')).toBeVisible();
  expect((await request).postDataJSON()).toEqual({
    id: expect.any(String),
    content: { kind: 'milestone', changePercent: expect.any(Number) },
  });
});
