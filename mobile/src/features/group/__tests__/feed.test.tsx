import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestProfile } from '@/testing/fakeAccount';
import { runRemoteRequest, renderGroup } from '@/testing/renderGroup';
import { fill, press } from '@/testing/userActions';
import { pushDiary } from '@etappe/dev/accounts/createAccount';
import { postMessage } from '@etappe/dev/accounts/groups';

async function openPostOptions(role: 'owner' | 'member') {
  const context = await renderGroup({ role });
  await runRemoteRequest(() => postMessage(context.mira, 'Good morning'));
  await context.user.press(await screen.findByText('Good morning'));
  return context;
}

test('sends a message and empties the field', async () => {
  await renderGroup();

  await fill('Write a message', ' Good morning ');
  await press('Send');

  expect(await screen.findByRole('button', { name: /^You · .*: Good morning$/ })).toBeVisible();
  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''));
});

test('keeps the text of a message that was not sent', async () => {
  const { services } = await renderGroup();
  await fill('Write a message', 'Good morning');

  services.network.setOnline(false);
  await press('Send');

  expect(await screen.findByText(/^Not sent/)).toBeVisible();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Good morning');
});

test('refuses a message of 281 characters', async () => {
  await renderGroup();

  await fill('Write a message', 'a'.repeat(281));

  expect(await screen.findByText('Use at most 280 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('marks the tab until the new post has been seen', async () => {
  const { mira } = await renderGroup({ initialUrl: '/' });
  await screen.findByRole('tab', { name: 'Group' });

  await runRemoteRequest(() => postMessage(mira, 'Good morning'));
  await press('Group, new posts', 'tab');

  expect(await screen.findByRole('tab', { name: 'Group' })).toBeVisible();
});

test("pulls another phone's change on a live update", async () => {
  const { anna, services } = await renderGroup({ initialUrl: '/group/details' });
  await screen.findByText('Anna');
  const profile = createTestProfile(anna.userId, { displayName: 'Anni', updatedAt: services.clock.now() });

  await runRemoteRequest(() => pushDiary(anna.apis, { profile }));

  expect(await screen.findByText('Anni')).toBeVisible();
});

test('holds no connection in the background', async () => {
  const { services } = await renderGroup();
  await waitFor(() => expect(services.server.connections.size).toBe(1));

  await act(() => services.appLifecycle.emitEvent('background'));

  expect(services.server.connections.size).toBe(0);
});

test("lets the owner delete a member's post", async () => {
  await openPostOptions('owner');

  await press('Delete post');
  await press('Delete');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test("does not let a member delete someone else's post", async () => {
  await openPostOptions('member');

  expect(await screen.findByText('Post by Mira')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
});

test('reports a post', async () => {
  const { services } = await openPostOptions('member');

  await press('Report post');
  await press('Report');

  expect(await screen.findByText('Thank you. The post was reported.')).toBeVisible();
  expect(services.server.reportedPosts).toMatchObject([{ content: { text: 'Good morning' } }]);
});

test("hides a blocked member's posts until they are unblocked", async () => {
  await openPostOptions('member');
  await press('Block Mira');
  await press('Block');
  expect(await screen.findByText('No posts yet')).toBeVisible();

  for (const name of ['Group details', 'Mira, Owner, Blocked', 'Unblock Mira', 'Unblock', 'Back']) {
    await press(name);
  }

  expect(await screen.findByText('Good morning')).toBeVisible();
});
