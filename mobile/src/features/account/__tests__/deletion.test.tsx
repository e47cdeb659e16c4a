import { screen } from '@testing-library/react-native';
import { signInFakePhone } from '@/testing/fakeAccount';
import { launchApp, renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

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
    const { services } = await renderApp({ initialUrl: '/account/delete' });
    services.network.setOnline(false);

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
