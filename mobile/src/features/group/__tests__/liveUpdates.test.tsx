import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestProfile } from '@/testing/fakeAccount';
import { renderGroup, runRemoteRequest } from '@/testing/renderGroup';
import { pushDiary } from '@etappe/dev/accounts/createAccount';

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
