import { screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';
import { press, pressInDialog } from '@/testing/userActions';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { fakeRandom } from '@etappe/dev/fakes/random';

const NOW = '2027-01-08T08:41:00.000Z';
const createDemoDiary = (userId: string) => generateDemoDiary({ userId, now: NOW });

function renderAppointments(initialUrl: string, ...times: string[]) {
  const appointments = times.map((scheduledAt) => ({
    id: fakeRandom.createId(),
    scheduledAt,
    practiceName: 'Parkside',
    note: null,
    updatedAt: NOW,
  }));
  return renderApp({ initialUrl, createDiary: () => ({ appointments }) });
}

test('a new appointment takes the previous practice and becomes the next one', async () => {
  const { services } = await renderAppointments('/practice', '2026-10-20T08:00:00.000Z');

  await press(/Add your next appointment/);
  services.setPickerResult('2027-01-20');
  await press(/^Date/);
  await press('Save');

  const name = 'Next appointment · in 12 days, 20 January 2027, Wednesday, 09:00, Parkside';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an appointment earlier today is still the next one', async () => {
  await renderAppointments('/practice', '2026-10-20T08:00:00.000Z', '2027-01-07T23:30:00.000Z');

  expect(await screen.findByText('Next appointment · today')).toBeOnTheScreen();
  expect(screen.getByText('Since your last appointment on 20 October')).toBeOnTheScreen();
});

test('deletes an appointment after a confirmation', async () => {
  await renderAppointments('/practice', '2027-01-20T08:00:00.000Z');

  await press(/^Next appointment/);
  await press('Delete');
  await pressInDialog('Delete');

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

test.each([
  ['2027-01-08T09:15:00.000Z', 'Appointment today at 10:15'],
  ['2027-01-09T09:15:00.000Z', 'Appointment tomorrow at 10:15'],
])('Home announces an appointment at %s as %j', async (scheduledAt, expected) => {
  await renderAppointments('/', scheduledAt);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
