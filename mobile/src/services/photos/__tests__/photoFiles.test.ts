import { Directory, File, Paths } from 'expo-file-system';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { createDevicePhotoServices } from '../photoServices';

const mockManipulate = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (...parameters: unknown[]): unknown => mockManipulate(...parameters) },
}));
jest.mock('expo', () => {
  const expo = jest.requireActual<{ requireNativeModule: (name: string) => unknown }>('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'BackupExclusion' ? { excludeFromBackup: jest.fn() } : expo.requireNativeModule(name),
  };
});

const photoFiles = createDevicePhotoServices().getPhotoFiles('user');
const renderedFile = new File(Paths.cache, 'rendered.jpg');

async function saveRenderedImage() {
  renderedFile.create();
  await renderedFile.write(FAKE_JPEG_BYTES);
  return { uri: renderedFile.uri };
}

beforeEach(async () => {
  const image = { saveAsync: saveRenderedImage, release: jest.fn() };
  mockManipulate
    .mockReset()
    .mockReturnValue({ renderAsync: () => Promise.resolve(image), release: jest.fn() });
  await photoFiles.deleteAllFiles();
  await photoFiles.importImage('file:///picked.heic', 'a.jpg');
});

test('stores the image as re-encoded at 2048 px', async () => {
  expect(mockManipulate).toHaveBeenCalledWith('file:///picked.heic', { maxWidth: 2048, maxHeight: 2048 });
  expect(await photoFiles.readFile('a.jpg')).toEqual(FAKE_JPEG_BYTES);
});

test('deletes the temporary file of the encoder', () => {
  expect(renderedFile.exists).toBe(false);
});

test('does not list the file of an interrupted write', async () => {
  new File(Paths.document, 'photos', 'user', 'b.jpg.partial').create();

  expect(await photoFiles.listFiles()).toMatchObject([{ fileName: 'a.jpg' }]);
});

test('encodes a thumbnail once for concurrent requests', async () => {
  mockManipulate.mockClear();

  await Promise.all([photoFiles.getThumbnailUri('a.jpg'), photoFiles.getThumbnailUri('a.jpg')]);

  expect(mockManipulate).toHaveBeenCalledTimes(1);
});

test('deletes the thumbnail with its photo', async () => {
  const thumbnail = new File(await photoFiles.getThumbnailUri('a.jpg'));

  await photoFiles.deleteFile('a.jpg');

  expect(thumbnail.exists).toBe(false);
});

test('opens a photo after an update has moved the document directory', async () => {
  const movedDirectory = new Directory(Paths.cache, 'new-container');
  const movedFile = new File(movedDirectory, 'photos', 'user', 'a.jpg');
  movedFile.parentDirectory.create({ intermediates: true });
  await new File(await photoFiles.getFileUri('a.jpg')).move(movedFile);

  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(movedDirectory);

  expect(await photoFiles.readFile('a.jpg')).toEqual(FAKE_JPEG_BYTES);
});
