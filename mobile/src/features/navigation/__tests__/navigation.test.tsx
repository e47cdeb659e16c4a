import { act, screen } from '@testing-library/react-native';
import { createWeightEntry } from '@/testing/diaryRows';
import { renderApp } from '@/testing/renderApp';
import { fill, press } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

test('the add button opens the chosen form', async () => {
  await renderApp({ initialUrl: '/diary' });

  await press('New entry');
  await press('Check-in');

  expect(await screen.findByText('Check-in · Today')).toBeOnTheScreen();
});

test('an unknown link leads back to Home', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await press('Go to the start');

  expect(await screen.findByText('Hello, Anna')).toBeOnTheScreen();
});

test('an open dialog closes when the auth session is revoked', async () => {
  const entry = createWeightEntry('2027-01-05', 92.4);
  const { services } = await renderApp({
    initialUrl: `/weight/${entry.id}`,
    createDiary: () => ({ weightEntries: [entry] }),
  });
  await press('Delete');
  await screen.findByTestId('dialog');

  services.server.sessions.clear();
  await act(() => services.appLifecycle.emitEvent('foreground'));

  await screen.findByRole('button', { name: 'Create account' });
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('an edited form does not keep Welcome from appearing when the auth session is revoked', async () => {
  const { services } = await renderApp({ initialUrl: '/weight/new' });
  await fill('Weight', '90');

  services.server.sessions.clear();
  await act(() => services.appLifecycle.emitEvent('foreground'));

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('Retry recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  const { DateTimePicker } = services;
  services.DateTimePicker = () => {
    throw new Error('the picker failed to render');
  };
  await renderApp({ services });
  await press('Settings');
  await screen.findByText('Something went wrong');

  services.DateTimePicker = DateTimePicker;
  await press('Retry');

  expect(await screen.findByText(/Anna/)).toBeOnTheScreen();
});
