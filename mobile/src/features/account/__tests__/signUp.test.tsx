import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/dates';
import { createFakeAccount, TEST_EMAIL } from '@/testing/fakeAccount';
import { launchApp } from '@/testing/renderApp';
import { fill, press } from '@/testing/userActions';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';
import { findUserByEmail } from '@etappe/dev/fakes/server/fakeServer';
import { readLatestCode } from '@etappe/dev/fakes/server/verifications';

async function submitSignUp(email = TEST_EMAIL, password = TEST_PASSWORD) {
  const app = await launchApp({ initialUrl: '/sign-up' });
  await fill('E-mail address', email);
  await fill('Password', password);
  await press('Send code');
  return app;
}

async function enterLatestCode({ server }: FakeServices) {
  await screen.findByText('Check your inbox');
  await fill('6-digit code', readLatestCode(server, TEST_EMAIL));
}

test('the e-mailed code creates the account and leads to onboarding', async () => {
  const { services } = await submitSignUp();

  await enterLatestCode(services);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('rejects an invalid address', async () => {
  await submitSignUp('anna@example');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('rejects a password of 9 characters', async () => {
  await submitSignUp(TEST_EMAIL, 'too short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('an address that has an account gets the same screen, and no code works', async () => {
  const services = createFakeServices();
  await createFakeAccount(services.server);
  await launchApp({ initialUrl: '/sign-up', services });
  await fill('E-mail address', TEST_EMAIL);
  await fill('Password', TEST_PASSWORD);
  await press('Send code');

  await fill('6-digit code', '123 456');

  expect(await screen.findByText(/That code is incorrect/)).toBeOnTheScreen();
});

test('a new code replaces an expired one', async () => {
  const { services } = await submitSignUp();
  await screen.findByText('Check your inbox');
  services.clock.advanceTime(11 * MINUTE_MS);
  await enterLatestCode(services);
  await screen.findByText(/This code is no longer valid/);

  await press('Send a new code');
  await screen.findByText('A new e-mail is on its way');
  await enterLatestCode(services);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('going back from the code keeps the typed address', async () => {
  await submitSignUp();
  await screen.findByText('Check your inbox');

  await press('Back');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);
});

test('a sign-up with a passkey stores no password', async () => {
  const { services } = await launchApp({ initialUrl: '/sign-up' });
  await fill('E-mail address', TEST_EMAIL);
  await fill('Password', TEST_PASSWORD);
  await press('With a passkey', 'radio');
  await press('Send code');

  await enterLatestCode(services);

  await screen.findAllByRole('checkbox');
  expect(findUserByEmail(services.server, TEST_EMAIL)).toMatchObject({
    password: null,
    passkeys: { length: 1 },
  });
});
