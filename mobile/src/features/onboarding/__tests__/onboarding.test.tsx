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

async function finishOnboarding() {
  await press('Start my diary');
  // The hidden Diary tab mounts last.
  await screen.findByText('Log first weight', { includeHiddenElements: true });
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

test('reading the privacy notice keeps a ticked box', async () => {
  await renderApp({ isOnboarded: false });
  await press(/^I understand/, 'checkbox');

  await press('Read the privacy notice');
  await screen.findByText('Who is responsible');
  await press('Back');

  expect(await screen.findByRole('checkbox', { name: /^I understand/ })).toBeChecked();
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

  await finishOnboarding();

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
    await finishOnboarding();

    expect(services.notifications.state.permission).toBe(expected);
  },
);
