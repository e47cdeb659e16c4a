import { screen, waitFor } from '@testing-library/react-native';
import { TEST_EMAIL } from '@/testing/fakeAccount';
import { renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { findUserByEmail } from '@etappe/dev/fakes/server/fakeServer';
import { readLatestCode } from '@etappe/dev/fakes/server/verifications';

const NEW_PASSWORD = 'a different password';

function openSecurity() {
  return renderApp({ initialUrl: '/account/security' });
}

async function addPasskey() {
  await press(/^Add a passkey/);
  await fill('Current password', TEST_PASSWORD);
  await press('Add a passkey');
  await screen.findByText('Added on 8 January 2027');
}

test('changes the password', async () => {
  const { services } = await openSecurity();

  await press('Change password');
  await fill('New password', NEW_PASSWORD);
  await fill('Current password', TEST_PASSWORD);
  await press('Save');

  await screen.findByText('Password saved');
  expect(findUserByEmail(services.server, TEST_EMAIL)?.password).toBe(NEW_PASSWORD);
});

test('a wrong current password keeps the form open', async () => {
  await renderApp({ initialUrl: '/account/password' });

  await fill('New password', NEW_PASSWORD);
  await fill('Current password', 'wrong password');
  await press('Save');

  expect(await screen.findByText('Your current password or passkey is incorrect.')).toBeOnTheScreen();
});

test('shows the new address after its code is confirmed', async () => {
  const { services } = await openSecurity();

  await press(/^Change e-mail address/);
  await fill('New e-mail address', 'Anna@Example.com');
  await fill('Current password', TEST_PASSWORD);
  await press('Send code');
  await screen.findByText('Check your inbox');
  await fill('6-digit code', readLatestCode(services.server, 'anna@example.com'));

  expect(await screen.findByText('anna@example.com')).toBeOnTheScreen();
});

test('removes a passkey after a confirmation with that passkey', async () => {
  const { services } = await openSecurity();
  await addPasskey();

  await press('Remove the passkey from iPhone 17');
  await press('With a passkey', 'radio');
  await press('Remove passkey');

  await screen.findByText('Passkey removed');
  expect(findUserByEmail(services.server, TEST_EMAIL)?.passkeys).toEqual([]);
});

test('a cancelled passkey prompt shows no error', async () => {
  const { services } = await renderApp({ initialUrl: '/account/add-passkey' });
  services.passkeys.state.isPromptAccepted = false;

  await fill('Current password', TEST_PASSWORD);
  await press('Add a passkey');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeEnabled());
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('signs another phone out', async () => {
  await openSecurity();

  await press('Sign out Pixel 10');
  await pressInDialog('Sign out');

  await waitFor(() => expect(screen.queryByText('Pixel 10')).not.toBeOnTheScreen());
  expect(screen.getByText('This phone')).toBeOnTheScreen();
});

test('says that the page needs a connection', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  services.network.setOnline(false);

  await press(/^Sign-in and security/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
