import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { launchApp, renderApp } from '@/testing/renderApp';
import { fill, press, setSwitch } from '@/testing/userActions';
import type { FakeServices } from '@etappe/dev/fakes/fakeServices';

const LOCK_TITLE = 'Etappe is locked';
const OFFER_TITLE = 'Lock your diary?';

/** Turns the lock on, and makes later prompts fail. */
async function renderWithAppLock() {
  const app = await renderApp();
  await press('Turn on app lock');
  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
  app.services.deviceLock.state.isPromptAccepted = false;
  return app;
}

async function simulateBackground({ appLifecycle, clock }: FakeServices, durationMs: number) {
  await act(() => {
    appLifecycle.emitEvent('background');
    clock.advanceTime(durationMs);
    appLifecycle.emitEvent('foreground');
  });
}

test('a declined offer disappears and leaves the app unlocked', async () => {
  const { services } = await renderApp();
  services.deviceLock.state.isPromptAccepted = false;

  await press('No thanks');
  await simulateBackground(services, DAY_MS);

  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
  expect(screen.getByText('Hello, Anna')).toBeOnTheScreen();
});

test('the lock cannot be turned on without a screen lock', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  services.deviceLock.state.isEnrolled = false;

  await setSwitch('App lock', true);

  expect(await screen.findByText(/First set up a screen lock/)).toBeOnTheScreen();
});

test('the lock hides the preview in the app switcher', async () => {
  const { services } = await renderWithAppLock();

  expect(services.deviceLock.state.isPreviewHidden).toBe(true);
});

test('a failed prompt at launch keeps the diary hidden', async () => {
  const { services } = await renderWithAppLock();
  await screen.unmount();

  await launchApp({ services });

  await screen.findByText(LOCK_TITLE);
  expect(screen.queryByText('Hello, Anna')).not.toBeOnTheScreen();
});

test('a short stay in the background does not lock', async () => {
  const { services } = await renderWithAppLock();

  await simulateBackground(services, MINUTE_MS - 1);

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
});

test('setting the clock back does not avoid the lock', async () => {
  const { services } = await renderWithAppLock();

  await simulateBackground(services, -DAY_MS);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('an open form keeps its text while the app is locked', async () => {
  const { services } = await renderWithAppLock();
  await press('Log weight');
  await fill('Weight', '92.4');
  await simulateBackground(services, MINUTE_MS);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled());

  services.deviceLock.state.isPromptAccepted = true;
  await press('Unlock');

  expect(await screen.findByDisplayValue('92.4')).toBeOnTheScreen();
});

test('a phone whose screen lock was removed opens the diary', async () => {
  const { services } = await renderWithAppLock();
  services.deviceLock.state.isEnrolled = false;

  await simulateBackground(services, DAY_MS);

  expect(await screen.findByText('Hello, Anna')).toBeOnTheScreen();
});
