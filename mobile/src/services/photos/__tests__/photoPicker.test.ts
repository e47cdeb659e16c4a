import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { devicePhotoPicker } from '../photoPicker';

jest.mock('expo-image-picker');

test('returns the capture time of an image and none of its other metadata', async () => {
  const exif = { DateTimeOriginal: '2026:07:12 07:30:15', GPSLatitude: 52.5 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic', width: 1, height: 1, exif }] });

  expect(await devicePhotoPicker.pickImage('gallery')).toEqual({
    uri: 'file:///a.heic',
    exifTime: exif.DateTimeOriginal,
  });
});

test('returns null for a cancelled camera', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickImage('camera')).toBeNull();
});

test('returns null for an interrupted pick that failed', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_FAILED', message: 'failed' });

  expect(await devicePhotoPicker.takePendingImage()).toBeNull();
});

test("deletes the picker's copies", () => {
  const copy = new File(Paths.cache, 'ImagePicker', 'a.heic');
  copy.create({ intermediates: true });

  devicePhotoPicker.deleteCachedImages();

  expect(copy.exists).toBe(false);
});
