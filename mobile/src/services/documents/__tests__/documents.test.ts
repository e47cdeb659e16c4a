import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceDocuments } from '../documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

async function writeCacheFile(directoryName: string, text: string) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  return file;
}

async function shareFile(fileName: string) {
  await deviceDocuments.shareFile(fileName);
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return { file: new File(uri), options };
}

async function pickFile(text: string) {
  const pickerCopy = await writeCacheFile('Inbox', text);
  const assets = [{ name: 'scale.csv', uri: pickerCopy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const [pickedFile] = await deviceDocuments.pickFiles({ multiple: false });
  return { pickerCopy, pickedFile };
}

describe('printing', () => {
  beforeEach(async () => {
    const { uri } = await writeCacheFile('Print', '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  });

  test('uses A4 without margins', async () => {
    await deviceDocuments.printPdf('report.pdf', '<p>');

    const margins = { top: 0, right: 0, bottom: 0, left: 0 };
    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842, margins }),
    );
  });

  test('stores the PDF under the given name', async () => {
    await deviceDocuments.printPdf('named.pdf', '<p>');

    expect(await (await shareFile('named.pdf')).file.text()).toBe('%PDF');
  });

  test('rejects when it never finishes', async () => {
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

    const printing = deviceDocuments.printPdf('report.pdf', '<p>');
    jest.runAllTimers();

    await expect(printing).rejects.toThrow('printToFileAsync exceeded');
  });
});

test('a file that is created again holds only the bytes appended since', async () => {
  await deviceDocuments.createFile('export.zip');
  await deviceDocuments.appendToFile('export.zip', Uint8Array.of(1));

  await deviceDocuments.createFile('export.zip');
  await deviceDocuments.appendToFile('export.zip', Uint8Array.of(2));

  expect(await (await shareFile('export.zip')).file.bytes()).toEqual(Uint8Array.of(2));
});

test.each([
  ['report.pdf', 'application/pdf'],
  ['export.zip', 'application/zip'],
])('shares %s as %s', async (fileName, mimeType) => {
  expect((await shareFile(fileName)).options).toMatchObject({ mimeType });
});

describe('picking', () => {
  test('returns the name, size and content of the file', async () => {
    const { pickedFile } = await pickFile('kg');

    expect(pickedFile).toMatchObject({ name: 'scale.csv', byteCount: 2 });
    expect(await pickedFile?.readBytes()).toEqual(Uint8Array.from(Buffer.from('kg')));
  });

  test('requests a copy on Android only', async () => {
    await pickFile('kg');

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      multiple: false,
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  test("leaves no copy in the picker's directory", async () => {
    expect((await pickFile('kg')).pickerCopy.exists).toBe(false);
  });

  test('returns no files when it is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocuments.pickFiles({ multiple: true })).toEqual([]);
  });
});

test.each(['documents', 'Print', 'DocumentPicker', 'ImageManipulator'])(
  'deletes the temporary files in %s',
  async (directoryName) => {
    const file = await writeCacheFile(directoryName, 'diary content');

    deviceDocuments.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
