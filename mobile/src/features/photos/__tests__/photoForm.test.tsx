import { screen, waitFor } from '@testing-library/react-native';
import { listPhotos } from '@/db/repositories/photos';
import { signInFakePhone } from '@/testing/fakeAccount';
import { createCloudPhoto } from '@/testing/photoRows';
import { launchApp, renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';
import { toJpegDataUri } from '@etappe/dev/fakes/dataUri';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';

function openNewPhotoForm() {
  return renderApp({ initialUrl: '/photos/new' });
}

async function pickFromGallery() {
  await press('Gallery');
  await screen.findByLabelText('The selected photo');
}

async function savePhoto() {
  await press('Save');
  await screen.findByText('Photo saved');
}

test('a new photo is device-only by default', async () => {
  const { database } = await openNewPhotoForm();

  await pickFromGallery();
  await savePhoto();

  expect(await listPhotos(database)).toMatchObject([{ storageMode: 'device', uploadState: 'none' }]);
});

test('a new cloud photo is uploaded', async () => {
  const { services } = await openNewPhotoForm();

  await pickFromGallery();
  await press(/^Cloud/, 'radio');
  await savePhoto();

  await waitFor(() => expect(services.server.photoObjects.size).toBe(1));
});

test('a gallery photo gets the time at which it was taken', async () => {
  const { database, services } = await openNewPhotoForm();
  services.photoPicker.state.nextImage = {
    uri: toJpegDataUri(FAKE_JPEG_BYTES),
    exifTime: '2026:07:12 07:30:15',
  };

  await pickFromGallery();
  await savePhoto();

  expect(await listPhotos(database)).toMatchObject([{ takenAt: '2026-07-12T05:30:00.000Z' }]);
});

test('the copy of the picker is deleted when the form closes', async () => {
  const { services } = await openNewPhotoForm();

  await pickFromGallery();
  expect(services.photoPicker.state.hasCachedImage).toBe(true);
  await savePhoto();

  await waitFor(() => expect(services.photoPicker.state.hasCachedImage).toBe(false));
});

test('saving without an image asks for one', async () => {
  await openNewPhotoForm();

  await press('Save');

  expect(await screen.findByText('Take a photo or choose one from the gallery.')).toBeOnTheScreen();
});

test('a denied camera gets an explanation and a link to the settings', async () => {
  const { services } = await openNewPhotoForm();
  services.photoPicker.state.isCameraAllowed = false;

  await press('Camera');

  await screen.findByText(/Etappe may not use the camera/);
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('a file that is no image keeps the form open', async () => {
  const { services } = await openNewPhotoForm();
  services.photoPicker.state.nextImage = { uri: toJpegDataUri(new Uint8Array(4)), exifTime: null };

  await pickFromGallery();
  await press('Save');

  expect(await screen.findByText(/The photo could not be saved/)).toBeOnTheScreen();
});

test('a pick that Android interrupted reopens the form at launch', async () => {
  const services = createFakeServices();
  services.photoPicker.state.pendingImage = services.photoPicker.state.nextImage;
  const { database } = await renderApp({ services });

  await savePhoto();

  expect(await listPhotos(database)).toHaveLength(1);
});

test('a photo that is not downloaded cannot become device-only offline', async () => {
  const photo = createCloudPhoto('2027-01-05');
  const services = createFakeServices();
  const { database } = await signInFakePhone(services, { createDiary: () => ({ photos: [photo] }) });
  services.network.setOnline(false);
  await launchApp({ initialUrl: `/photos/edit/${photo.id}`, services });

  await press(/^Device only/, 'radio');
  await press('Save');

  await screen.findByText(/This phone has to download the photo first/);
  expect(await listPhotos(database)).toMatchObject([{ storageMode: 'cloud', isMovingToDevice: false }]);
});
