import { screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';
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
