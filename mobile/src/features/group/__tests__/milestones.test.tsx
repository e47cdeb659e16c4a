import { screen, waitFor } from '@testing-library/react-native';
import { createWeightEntry } from '@/testing/diaryRows';
import { createTestProfile } from '@/testing/fakeAccount';
import { runRemoteRequest, renderGroup } from '@/testing/renderGroup';
import { press, setSwitch } from '@/testing/userActions';
import { postMilestone } from '@etappe/dev/accounts/groups';

const SWITCH_LABEL = 'Share weight change in percent';

/** Anna started at 100 kg. */
async function renderWithWeight(weightKg: number, shareWeightPercent: boolean) {
  const context = await renderGroup({
    createDiary: (userId) => ({
      profile: createTestProfile(userId, { startWeightKg: 100 }),
      weightEntries: [createWeightEntry('2026-12-01', weightKg)],
    }),
  });
  await runRemoteRequest(() => context.anna.apis.groupApi.setSharing({ shareWeightPercent }));
  await screen.findByText('No posts yet');
  return context;
}

test('offers no milestone while sharing is off', async () => {
  await renderWithWeight(89.6, false);

  expect(screen.queryByRole('button', { name: /Tell the group|Share a milestone/ })).toBeNull();
});

test('offers a new 5% step without posting it', async () => {
  const { mira } = await renderWithWeight(89.6, true);

  expect(await screen.findByText('−10.4% since your start')).toBeVisible();
  expect((await mira.apis.groupApi.listPosts()).posts).toEqual([]);
});

test('replaces the offer with the posted milestone', async () => {
  await renderWithWeight(89.6, true);

  await press('Tell the group');
  await press('Share');

  expect(await screen.findByRole('button', { name: '−10.4%, You reached a milestone' })).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/since your start/)).toBeNull());
});

test('removes a declined offer', async () => {
  await renderWithWeight(89.6, true);

  await press('Not now');

  await waitFor(() => expect(screen.queryByText(/since your start/)).toBeNull());
});

test('posts a change below the first step on request', async () => {
  const { mira } = await renderWithWeight(97.5, true);

  await press('Share a milestone');
  await press('Share');

  expect((await mira.apis.groupApi.listPosts()).posts).toMatchObject([{ content: { changePercent: -2.5 } }]);
});

test('switches sharing on in Settings', async () => {
  const { anna } = await renderGroup({ initialUrl: '/settings' });

  await setSwitch(SWITCH_LABEL, true);

  expect((await anna.apis.groupApi.getGroupState()).group?.shareWeightPercent).toBe(true);
});

test('deletes the milestones when sharing is switched off', async () => {
  const { anna } = await renderGroup({ initialUrl: '/group/details' });
  await runRemoteRequest(() => postMilestone(anna, -5));

  await setSwitch(SWITCH_LABEL, false);
  await press('Stop sharing');

  expect((await anna.apis.groupApi.listPosts()).posts).toEqual([]);
});
