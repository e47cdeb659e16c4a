import { screen } from '@testing-library/react-native';
import { ApiError } from '@/api/apiError';
import { createFakeAccount, signInFakePhone, TEST_EMAIL } from '@/testing/fakeAccount';
import { launchApp } from '@/testing/renderApp';
import { fill, press } from '@/testing/userActions';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import { readLatestCode } from '@etappe/dev/fakes/server/verifications';

const HOME_GREETING = 'Hello, Anna';

async function openSignIn() {
  const services = createFakeServices();
  await createFakeAccount(services.server);
  return launchApp({ initialUrl: '/sign-in', services });
}

async function submitSignIn(password = TEST_PASSWORD) {
  await fill('E-mail address', TEST_EMAIL);
  await fill('Password', password);
  await press('Sign in');
}

test('Welcome says that the app is not a medical device', async () => {
  await launchApp();

  expect(await screen.findByText(/is not a medical device/)).toBeOnTheScreen();
});

test('signing in on a new phone leads to Home without onboarding', async () => {
  await openSignIn();

  await submitSignIn();

  expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
});

test('a wrong password keeps the typed address', async () => {
  await openSignIn();

  await submitSignIn('wrong password');

  expect(await screen.findByText('The e-mail address or the password is incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);
});

test.each([
  [new ApiError('offline'), 'No connection'],
  [new ApiError('timeout'), 'The server is taking too long. Please try again.'],
  [new ApiError('internal_error'), /The server has a problem/],
  [new ApiError('invalid_response'), /If this Wi-Fi has a sign-in page/],
  [new ApiError('rate_limited', { retryAfterSeconds: 61 }), 'Too many attempts. Try again in 2 minutes.'],
])('explains %s', async (error, expectedMessage) => {
  const { services } = await openSignIn();
  jest.spyOn(services.authApi, 'signIn').mockRejectedValue(error);

  await submitSignIn();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows the password on request', async () => {
  await openSignIn();
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await press('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('says so when the phone has no passkey', async () => {
  await openSignIn();

  await press('Use a passkey');

  expect(await screen.findByText('This phone has no passkey for Etappe.')).toBeOnTheScreen();
});

test('the password reset starts with the typed address', async () => {
  await openSignIn();
  await fill('E-mail address', TEST_EMAIL);

  await press('Forgot your password?');

  await screen.findByText('Reset your password');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);
});

test('a forgotten password is replaced with an e-mailed code', async () => {
  const { services } = await openSignIn();

  await press('Forgot your password?');
  await fill('E-mail address', TEST_EMAIL);
  await fill('New password', 'a different password');
  await press('Send code');
  await screen.findByText('Check your inbox');
  await fill('6-digit code', readLatestCode(services.server, TEST_EMAIL));

  expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
});

test('a database that fails to open gets a screen with Retry', async () => {
  const services = createFakeServices();
  await signInFakePhone(services);
  jest.spyOn(services.databaseFiles, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp({ services });
  await screen.findByText('Your diary could not be opened');

  await press('Retry');

  expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
});
