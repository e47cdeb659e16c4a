import { screen } from '@testing-library/react-native';
import { saveRecord } from '@/db/writeRecords';
import { createWeightEntry } from '@/testing/diaryRows';
import { createFakeAccount, signInFakePhone } from '@/testing/fakeAccount';
import { addDevicePhoto } from '@/testing/photoRows';
import { launchApp, renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog, setSwitch } from '@/testing/userActions';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

const EXPECTED_LOSS = 'You will lose what exists only here: 1 unsent change, 1 device-only photo.';

async function launchWithUnsentData(initialUrl: string) {
  const services = createFakeServices();
  const account = await signInFakePhone(services);
  services.network.setOnline(false);
  await saveRecord(
    account.database,
    'weight_entry',
    createWeightEntry('2027-01-07', 92.4),
    services.clock.now(),
  );
  await addDevicePhoto(services, account);
  return launchApp({ initialUrl, services });
}

async function launchAfterRemoteDeletion(initialUrl: string) {
  const services = createFakeServices();
  const { apis } = await signInFakePhone(services);
  await apis.accountApi.deleteAccount();
  return launchApp({ initialUrl, services });
}

async function requestDeletion() {
  await fill('Type DELETE to confirm', 'DELETE');
  await press('Delete account permanently');
}

test('signing out keeps the diary by default', async () => {
  const { services } = await launchWithUnsentData('/account/sign-out');

  await press('Sign out');

  await screen.findByRole('button', { name: 'Create account' });
  expect(services.databaseFiles.filesByUserId.size).toBe(1);
});

test('removing the diary at sign-out states what it destroys', async () => {
  const { services } = await launchWithUnsentData('/account/sign-out');

  await setSwitch('Remove the diary from this device', true);
  await screen.findByText(EXPECTED_LOSS);
  await press('Sign out and remove');
  await pressInDialog('Remove');

  await screen.findByRole('button', { name: 'Create account' });
  expect(services.databaseFiles.filesByUserId.size).toBe(0);
});

test('removing the diary from Welcome states what it destroys', async () => {
  await launchWithUnsentData('/account/sign-out');
  await press('Sign out');

  await press('Remove a diary from this device');
  await press('Remove from this device');
  await screen.findByText(EXPECTED_LOSS);
  await pressInDialog('Remove');

  expect(await screen.findByText('No diary on this device')).toBeOnTheScreen();
});

test('an expired auth session returns to Welcome with an explanation', async () => {
  const services = createFakeServices();
  await signInFakePhone(services);
  services.server.sessions.clear();

  await launchApp({ services });

  expect(await screen.findByText(/your diary is still on this phone/)).toBeOnTheScreen();
});

test('the next account on the phone sees nothing of the previous one', async () => {
  const { services } = await renderApp({
    createDiary: () => ({ weightEntries: [createWeightEntry('2027-01-07', 92.4)] }),
  });
  await createFakeAccount(services.server, { email: 'ben@example.org' });
  await screen.findByText(/92\.4/);
  await press('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');

  await press('Sign in');
  await fill('E-mail address', 'ben@example.org');
  await fill('Password', TEST_PASSWORD);
  await press('Sign in');

  await screen.findByText('No entries yet');
  expect(screen.queryByText(/92\.4/)).not.toBeOnTheScreen();
});

describe('account deletion', () => {
  test('is disabled until DELETE is typed', async () => {
    await renderApp({ initialUrl: '/account/delete' });

    await fill('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete account permanently' })).toBeDisabled();
  });

  test('removes the account from the server and from the phone', async () => {
    const { services } = await renderApp({ initialUrl: '/account/delete' });

    await requestDeletion();

    await screen.findByText('Your account and all its data have been deleted.');
    expect(services.server.users.size).toBe(0);
    expect(services.databaseFiles.filesByUserId.size).toBe(0);
    expect(services.secureStore.items.size).toBe(0);
  });

  test('is refused offline', async () => {
    const { services } = await launchWithUnsentData('/account/delete');

    await requestDeletion();

    await screen.findByText(/^No connection\. Nothing was removed/);
    expect(services.databaseFiles.filesByUserId.size).toBe(1);
  });

  test('on another phone offers an export in place of a sign-out', async () => {
    await launchAfterRemoteDeletion('/account/sign-out');

    expect(await screen.findByText('Export your data first')).toBeOnTheScreen();
  });

  test('on another phone removes the diary on confirmation', async () => {
    const { services } = await launchAfterRemoteDeletion('/');

    await press('Show details');
    await screen.findByText('Export your data first');
    await press('Remove from this device');
    await pressInDialog('Remove');

    await screen.findByRole('button', { name: 'Create account' });
    expect(services.databaseFiles.filesByUserId.size).toBe(0);
  });
});
