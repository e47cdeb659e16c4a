import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@/domain/dates';
import { createWeightEntry } from '@/testing/diaryRows';
import { signInFakePhone } from '@/testing/fakeAccount';
import { addDevicePhoto, createCloudPhoto } from '@/testing/photoRows';
import { launchApp, renderApp } from '@/testing/renderApp';
import { press, pressInDialog } from '@/testing/userActions';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';

const GRID_URL = '/diary?section=photos';
const julyPhoto = createCloudPhoto('2026-07-12');
const octoberPhoto = createCloudPhoto('2026-10-10');
const januaryPhoto = createCloudPhoto('2027-01-08');

function renderWithPhotos(initialUrl: string) {
  return renderApp({
    initialUrl,
    createDiary: () => ({
      photos: [julyPhoto, octoberPhoto, januaryPhoto],
      weightEntries: [
        createWeightEntry('2026-07-10', 104.2),
        createWeightEntry('2026-07-20', 103),
        createWeightEntry('2027-01-08', 92.4),
      ],
    }),
  });
}

async function launchWithDevicePhoto(prepare: (services: FakeServices, userId: string) => unknown) {
  const services = createFakeServices();
  const account = await signInFakePhone(services);
  const photo = await addDevicePhoto(services, account);
  await prepare(services, account.userId);
  return launchApp({ initialUrl: `/photos/${photo.id}`, services });
}

async function switchMode(modeName: RegExp) {
  await press('Edit photo');
  await press(modeName, 'radio');
  await press('Save');
}

test('the empty grid offers the first photo', async () => {
  await renderApp({ initialUrl: GRID_URL });

  expect(await screen.findByRole('button', { name: 'Add your first photo' })).toBeOnTheScreen();
});

test('a grid of 500 photos downloads only those near the screen', async () => {
  const photos = Array.from({ length: 500 }, (_, index) => createCloudPhoto(addDays('2027-01-08', -index)));
  const { services, userId } = await renderApp({ initialUrl: GRID_URL, createDiary: () => ({ photos }) });

  await screen.findByRole('button', { name: 'Photo of 8 January 2027, Uploaded' });
  await screen.findAllByTestId('photo-image');

  expect((await services.getPhotoFiles(userId).listFiles()).length).toBeLessThan(60);
});

test('the viewer shows the nearest weight with its date', async () => {
  await renderWithPhotos(GRID_URL);

  await press(/^Photo of 12 July 2026/);

  expect(await screen.findByText('104.2 kg on 10 Jul')).toBeOnTheScreen();
});

test('the viewer turns to the older photo without a gesture', async () => {
  await renderWithPhotos(`/photos/${januaryPhoto.id}`);

  await press('Older photo');

  expect(screen.getByLabelText('Photo of 10 October 2026')).toBeOnTheScreen();
});

test('deleting a photo shows the next one', async () => {
  await renderWithPhotos(`/photos/${januaryPhoto.id}`);

  await press('Delete');
  await pressInDialog('Delete');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('the viewer stays on a photo that becomes device-only', async () => {
  await renderWithPhotos(`/photos/${octoberPhoto.id}`);

  await switchMode(/^Device only/);

  await screen.findByText('2 of 3');
  expect(await screen.findByText('Device only')).toBeOnTheScreen();
});

test('a failed upload names its cause', async () => {
  await launchWithDevicePhoto(({ server }) => (server.photoQuotaBytes = 0));

  await switchMode(/^Cloud/);

  expect(await screen.findByText(/Your 1 GB of cloud storage is full/)).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const { services } = await launchWithDevicePhoto(({ server }) => (server.photoQuotaBytes = 0));
  await switchMode(/^Cloud/);
  await screen.findByText('Upload failed');
  services.server.photoQuotaBytes = Infinity;

  await press('Retry');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a photo whose file is missing says so', async () => {
  await launchWithDevicePhoto(({ getPhotoFiles }, userId) => getPhotoFiles(userId).deleteAllFiles());

  expect(await screen.findByText('The file of this photo is missing or damaged.')).toBeOnTheScreen();
});

describe('comparison', () => {
  test('opens on the first and the latest photo', async () => {
    await renderWithPhotos('/photos/compare');

    expect(await screen.findByText('180 days')).toBeOnTheScreen();
    expect(await screen.findByText('−11.8 kg')).toBeOnTheScreen();
  });

  test('shows no weight change for a photo without a weight near it', async () => {
    await renderWithPhotos('/photos/compare');

    await press('Photo of 10 October 2026', 'radio');

    await screen.findByText('90 days');
    expect(screen.queryByText(/^[−+±]/)).not.toBeOnTheScreen();
  });

  test('moves the divider with the actions of a screen reader', async () => {
    await renderWithPhotos('/photos/compare');
    await press('Slider', 'radio');

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 60 });
  });
});
