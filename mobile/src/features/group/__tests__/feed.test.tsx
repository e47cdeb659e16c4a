import { screen, waitFor } from '@testing-library/react-native';
import { renderGroup, runRemoteRequest } from '@/testing/renderGroup';
import { fill, press } from '@/testing/userActions';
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

test("hides a blocked member's posts", async () => {
  await openPostOptions('member');

  await press('Block Mira');
  await press('Block');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test("shows a member's posts again after unblocking", async () => {
  const { anna, mira } = await renderGroup();
  await runRemoteRequest(() => anna.apis.groupApi.blockMember(mira.userId));
  await runRemoteRequest(() => postMessage(mira, 'Good morning'));
  await press('Group details');

  await press('Mira, Owner, Blocked');
  await press('Unblock Mira');
  await press('Unblock');
  await press('Back');

  expect(await screen.findByText('Good morning')).toBeVisible();
});
