import { screen, within } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { fakeRandom } from '@etappe/dev/fakes/random';

const NOW = '2027-01-08T08:41:00.000Z';
const createDemoDiary = (userId: string) => generateDemoDiary({ userId, now: NOW });

function renderAppointments(...times: string[]) {
  const appointments = times.map((scheduledAt) => ({
    id: fakeRandom.createId(),
    scheduledAt,
    practiceName: 'Parkside',
    note: null,
    updatedAt: NOW,
  }));
  return renderApp({ initialUrl: '/practice', createDiary: () => ({ appointments }) });
}

test('a new appointment takes the previous practice and becomes the next one', async () => {
  const { user, services } = await renderAppointments('2026-10-20T08:00:00.000Z');

  await user.press(await screen.findByRole('button', { name: /Add your next appointment/ }));
  services.setPickerResult('2027-01-20');
  await user.press(await screen.findByRole('button', { name: /^Date/ }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  const name = 'Next appointment · in 12 days, 20 January 2027, Wednesday, 09:00, Parkside';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an appointment earlier today is still the next one', async () => {
  await renderAppointments('2026-10-20T08:00:00.000Z', '2027-01-07T23:30:00.000Z');

  expect(await screen.findByText('Next appointment · today')).toBeOnTheScreen();
  expect(screen.getByText('Since your last appointment on 20 October')).toBeOnTheScreen();
});

test('deletes an appointment after a confirmation', async () => {
  const { user } = await renderAppointments('2027-01-20T08:00:00.000Z');

  await user.press(await screen.findByRole('button', { name: /^Next appointment/ }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await user.press(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Add your next appointment')).toBeOnTheScreen();
});

test('Practice counts the injections since the last appointment', async () => {
  await renderApp({ initialUrl: '/practice', createDiary: createDemoDiary });

  expect(await screen.findByLabelText('Injections: 11')).toBeOnTheScreen();
});

test('Home shows the next appointment with the number of open questions', async () => {
  await renderApp({ createDiary: createDemoDiary });

  expect(
    await screen.findByRole('button', { name: 'Appointment on 20 January, 3 open questions' }),
  ).toBeOnTheScreen();
});
