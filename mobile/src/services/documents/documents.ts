import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteCacheDirectory } from '../storage/cacheDirectory';
import { appendBytes, readBytesInChunks } from '../storage/fileBytes';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Creates, shares and picks files. A `fileName` refers to a temporary file and ends in .pdf or .zip. */
export interface Documents {
  /** Prints on A4 without margins. */
  printPdf: (fileName: string, html: string) => Promise<void>;
  createFile: (fileName: string) => Promise<void>;
  appendToFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves when the share sheet closes, also when it was cancelled. Rejects while another one is open. */
  shareFile: (fileName: string) => Promise<void>;
  /** Returns no files when the picker was cancelled. */
  pickFiles: (options: { multiple: boolean }) => Promise<PickedFile[]>;
  /** Deletes every created file, the copies of picked files and the leftovers of interrupted image encodings. */
  deleteTemporaryFiles: () => void;
}

const A4_SIZE_PT = { width: 595, height: 842 };
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const PRINT_TIMEOUT_MS = 120_000;
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const ZIP_TYPE = { mimeType: 'application/zip', UTI: 'public.zip-archive' };
const TEMPORARY_DIRECTORY_NAME = 'documents';
/** Where expo-print, expo-document-picker and expo-image-manipulator write. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'DocumentPicker', 'ImageManipulator'];

function getTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

// expo-print never settles when its web view's process dies.
function printWithTimeout(html: string): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    // Without `textZoom`, Android applies the system's font scale to the page.
    printToFileAsync({ html, ...A4_SIZE_PT, margins: NO_MARGINS, textZoom: 100 })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function moveToTemporaryFile({ name, uri }: DocumentPickerAsset, index: number): Promise<PickedFile> {
  const file = getTemporaryFile(`picked-${index}`);
  await new File(uri).move(file, { overwrite: true });
  return { name, byteCount: file.size, readBytes: () => readBytesInChunks(file) };
}

export const deviceDocuments: Documents = {
  async printPdf(fileName, html) {
    const { uri } = await printWithTimeout(html);
    await new File(uri).move(getTemporaryFile(fileName), { overwrite: true });
  },
  createFile: (fileName) => getTemporaryFile(fileName).write(''),
  appendToFile: (fileName, bytes) => appendBytes(getTemporaryFile(fileName), bytes),
  shareFile: (fileName) =>
    shareAsync(getTemporaryFile(fileName).uri, fileName.endsWith('.pdf') ? PDF_TYPE : ZIP_TYPE),
  async pickFiles({ multiple }) {
    // iOS already returns a copy, outside the cache. Copying it again would leave that one behind.
    const copyToCacheDirectory = Platform.OS === 'android';
    // No type filter: Android's file providers report CSV and ZIP files under many MIME types.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory });
    return Promise.all((assets ?? []).map(moveToTemporaryFile));
  },
  deleteTemporaryFiles() {
    [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].forEach(deleteCacheDirectory);
  },
};
