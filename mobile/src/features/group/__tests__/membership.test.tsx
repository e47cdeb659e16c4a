import { screen } from '@testing-library/react-native';
import { formatInviteCode } from '@/domain/group';
import { renderGroup, runRemoteRequest } from '@/testing/renderGroup';
import { fill, press } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

test('creates a group', async () => {
  await renderGroup({ role: 'outsider' });

  await press('Create a group');
  await fill('Group name', 'Walkers');
  await press('I accept the group rules', 'checkbox');
  await press('Create');

  expect(await screen.findByText('Your group is ready')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Walkers' })).toBeVisible();
});

test('joins with a code in lower case and with a hyphen', async () => {
  const { inviteCode } = await renderGroup({ role: 'outsider' });

  await press('Join by code');
  await fill('Invite code', formatInviteCode(inviteCode).toLowerCase());
  await press('I accept the group rules', 'checkbox');
  await press('Join');

  expect(await screen.findByText('2 of 10')).toBeVisible();
});

test('joining requires a complete code', async () => {
  await renderGroup({ role: 'outsider', initialUrl: '/group/join' });

  await fill('Invite code', 'K7MQ');
  await press('Join');

  expect(await screen.findByText('Enter the 8 characters of the invite code.')).toBeVisible();
});

test('joining requires the accepted rules', async () => {
  const { inviteCode } = await renderGroup({ role: 'outsider', initialUrl: '/group/join' });

  await fill('Invite code', inviteCode);
  await press('Join');

  expect(await screen.findByText('Please confirm this to continue.')).toBeVisible();
});

test('explains an unknown code', async () => {
  await renderGroup({ role: 'outsider', initialUrl: '/group/join' });

  await fill('Invite code', 'K7MQ4XTA');
  await press('I accept the group rules', 'checkbox');
  await press('Join');

  expect(await screen.findByText(/^No group has this code/)).toBeVisible();
});

test('shares the invite code', async () => {
  const shareText = jest.fn().mockResolvedValue(undefined);
  const { inviteCode } = await renderGroup({
    role: 'owner',
    services: { ...createFakeServices(), shareText },
  });

  await press('Invite');
  await press('Share code');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(formatInviteCode(inviteCode)));
});

test("closes the invite sheet, which would cover the system's share sheet", async () => {
  await renderGroup({ role: 'owner' });
  await press('Invite');

  await press('Share code');

  expect(screen.queryByRole('button', { name: 'Share code' })).not.toBeOnTheScreen();
});

test('says when the invite code could not be shared', async () => {
  const shareText = () => Promise.reject(new Error('no activity can handle the intent'));
  await renderGroup({ role: 'owner', services: { ...createFakeServices(), shareText } });
  await press('Invite');

  await press('Share code');

  expect(await screen.findByText(/^The code could not be shared/)).toBeOnTheScreen();
});

test('shows the new code after regenerating it', async () => {
  const { anna, inviteCode } = await renderGroup({ role: 'owner' });

  await press('Invite');
  await press('Get a new code');
  await press('Replace');

  const newCode = (await anna.apis.groupApi.getGroupState()).group?.inviteCode ?? '';
  expect(newCode).not.toBe(inviteCode);
  expect(await screen.findByText(formatInviteCode(newCode))).toBeVisible();
});

test("offers a member none of the owner's actions", async () => {
  await renderGroup({ initialUrl: '/group/details' });

  await press('Mira, Owner');

  expect(screen.queryByRole('button', { name: /Invite|Rename|Dissolve|Remove/ })).toBeNull();
});

test('renames the group', async () => {
  await renderGroup({ role: 'owner', initialUrl: '/group/details' });

  await press('Rename group');
  await fill('Group name', 'Walkers');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Walkers' })).toBeVisible();
});

test('removes a member', async () => {
  await renderGroup({ role: 'owner', initialUrl: '/group/details' });

  await press('Mira');
  await press('Remove member');
  await press('Remove');

  expect(await screen.findByText('Members: 1 of 10')).toBeVisible();
});

test.each([
  { role: 'member', action: 'Leave' },
  { role: 'owner', action: 'Dissolve' },
] as const)('$action returns to the introduction', async ({ role, action }) => {
  await renderGroup({ role });

  await press('Group details');
  await press(`${action} group`);
  await press(action);

  expect(await screen.findByText('Easier together')).toBeVisible();
});

test('keeps the group when the confirmation is cancelled', async () => {
  const { mira } = await renderGroup({ role: 'owner', initialUrl: '/group/details' });

  await press('Dissolve group');
  await press('Cancel');

  expect((await mira.apis.groupApi.getGroupState()).group).not.toBeNull();
});

test('says that the group was dissolved until the user dismisses it', async () => {
  const { anna, mira } = await renderGroup();
  await screen.findByText('No posts yet');

  await runRemoteRequest(() => mira.apis.groupApi.dissolveGroup());
  expect(await screen.findByText(/^Your group was dissolved/)).toBeVisible();
  await press('Got it');

  expect((await anna.apis.groupApi.getGroupState()).departureReason).toBeNull();
});

test('says that the group is unavailable offline', async () => {
  const { services } = await renderGroup({ initialUrl: '/' });
  await screen.findByRole('tab', { name: 'Group' });

  services.network.setOnline(false);
  await press('Group', 'tab');

  expect(await screen.findByText('Offline – group unavailable')).toBeVisible();
});
