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
  await screen.findByText('Synced');
  expect(screen.queryByText(/92\.4/)).not.toBeOnTheScreen();
});
