import { screen, waitFor } from '@testing-library/react-native';
import { createCloudPhoto } from '@/testing/photoRows';
import { renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';

test('opens the finished export in the share sheet', async () => {
  const { user, services } = await renderApp({ initialUrl: '/export' });

  await user.press(await screen.findByRole('button', { name: 'Create export' }));

  await screen.findByText('Your export is ready');
  expect(services.documents.sharedFiles).toMatchObject([{ name: 'Etappe-export-2027-01-08.zip' }]);
});

test('offers each part of a split export before Done', async () => {
  const services = createFakeServices();
  const { getPhotoFiles } = services;
  services.getPhotoFiles = (userId) => {
    const photoFiles = getPhotoFiles(userId);
    return { ...photoFiles, getFileSize: async (name) => (await photoFiles.getFileSize(name)) && 60_000_000 };
  };
  const photos = [createCloudPhoto('2027-01-02'), createCloudPhoto('2027-01-05')];
  await renderApp({ initialUrl: '/export', services, createDiary: () => ({ photos }) });

  await press('Create export');
  await press('Save part 1 of 2');
  await press('Save part 2 of 2');

  await screen.findByRole('button', { name: 'Done' });
  expect(services.documents.sharedFiles.map(({ name }) => name)).toEqual([
    'Etappe-export-2027-01-08-part-1-of-2.zip',
    'Etappe-export-2027-01-08-part-2-of-2.zip',
  ]);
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
