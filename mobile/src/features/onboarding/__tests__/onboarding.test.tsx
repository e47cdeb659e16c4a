import { screen } from '@testing-library/react-native';
import { profiles } from '@/db/schema';
import { renderApp } from '@/testing/renderApp';
import { fill, press, setSwitch } from '@/testing/userActions';

async function advanceToProfileStep() {
  const result = await renderApp({ isOnboarded: false });
  result.services.notifications.state.permission = 'askable';
  await press(/^I understand/, 'checkbox');
  await press(/^I am 18 or older/, 'checkbox');
  await press('Continue');
  return result;
}

async function advanceToReminderStep() {
  const result = await advanceToProfileStep();
  await fill('Your name', 'Anna');
  await press('Pounds (lb)', 'radio');
  await fill(/^Start weight/, '220');
  await press('Continue');
  await fill('Name of the medication', 'Semaglutide');
  await press('Continue');
  return result;
}

test('requires the disclaimer and the consent', async () => {
  await renderApp({ isOnboarded: false });

  await press('Continue');

  expect(await screen.findAllByText('Please confirm this to continue.')).toHaveLength(2);
});

test('points out a missing consent beside Continue', async () => {
  await renderApp({ isOnboarded: false });
  await press(/^I understand/, 'checkbox');

  await press('Continue');

  expect(await screen.findByText('Please check the marked fields.')).toBeOnTheScreen();
});

test('Back keeps what was typed', async () => {
  await advanceToProfileStep();
  await fill('Your name', 'Anna');

  await press('Back');
  await press('Continue');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Anna');
});

test('stores the profile with the start weight in kg', async () => {
  const { database } = await advanceToReminderStep();

  await press('Start my diary');

  await screen.findByRole('tab', { name: 'Today' });
  expect(await database.select().from(profiles)).toMatchObject([
    { displayName: 'Anna', weightUnit: 'lb', startWeightKg: 99.79 },
  ]);
});

test.each([
  { reminderEnabled: true, expected: 'granted' },
  { reminderEnabled: false, expected: 'askable' },
])(
  'with reminderEnabled $reminderEnabled, the notification permission ends as $expected',
  async ({ reminderEnabled, expected }) => {
    const { services } = await advanceToReminderStep();

    await setSwitch('Remind me', reminderEnabled);
    await press('Start my diary');

    await screen.findByRole('tab', { name: 'Today' });
    expect(services.notifications.state.permission).toBe(expected);
  },
);
