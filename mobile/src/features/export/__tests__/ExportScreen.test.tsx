import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

test('opens the finished export in the share sheet', async () => {
  const { user, services } = await renderApp({ initialUrl: '/export' });

  await user.press(await screen.findByRole('button', { name: 'Create export' }));

  await screen.findByText('Your export is ready');
  expect(services.documents.sharedFiles).toMatchObject([{ name: 'Etappe-export-2027-01-08.zip' }]);
});

test('says what an offline export lacks', async () => {
  const { user, services } = await renderApp({ initialUrl: '/export' });
  services.network.setOnline(false);

  await user.press(await screen.findByRole('button', { name: 'Create export' }));

  expect(await screen.findByText(/account details, consent and group are not included/)).toBeOnTheScreen();
});

test('Cancel leaves no file behind and shows no error', async () => {
  const { user, services } = await renderApp({ initialUrl: '/export' });
  const { documents } = services;
  const blockedWrite = Promise.withResolvers<undefined>();
  documents.appendToFile = () => blockedWrite.promise;
  await user.press(await screen.findByRole('button', { name: 'Create export' }));
  await waitFor(() => expect(documents.listTemporaryFiles()).toHaveLength(1));

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  blockedWrite.resolve(undefined);

  await screen.findByRole('button', { name: 'Create export' });
  expect([...documents.listTemporaryFiles(), ...documents.sharedFiles]).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a failed write', async () => {
  const { user, services } = await renderApp({ initialUrl: '/export' });
  services.documents.appendToFile = () => Promise.reject(new Error('disk full'));

  await user.press(await screen.findByRole('button', { name: 'Create export' }));

  expect(await screen.findByText(/The export could not be created/)).toBeOnTheScreen();
});
