import { File } from 'expo-file-system';
import { toTimestamp, type Timestamp } from '@/domain/dates';
import { appendBytes } from '../storage/fileBytes';
import { createPrivateDirectory, getPrivateDirectory } from '../storage/privateDirectory';

export interface StoredFile {
  fileName: string;
  modifiedAt: Timestamp;
}

/** The files of one app-private directory that the OS does not back up. */
export interface FileStore {
  listFiles: () => Promise<StoredFile[]>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize: (fileName: string) => Promise<number | null>;
  /** The URI is valid until the app exits. Never store it. */
  getFileUri: (fileName: string) => Promise<string>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  /** Atomic: an interruption leaves no partial file under `fileName`. */
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

const PARTIAL_FILE_EXTENSION = '.partial';

export function createDeviceFileStore(...pathSegments: string[]): FileStore {
  function getFile(fileName: string): File {
    return new File(getPrivateDirectory(...pathSegments), fileName);
  }

  return {
    listFiles() {
      const directory = getPrivateDirectory(...pathSegments);
      const files = (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .filter((file) => file.extension !== PARTIAL_FILE_EXTENSION)
        .map((file) => ({ fileName: file.name, modifiedAt: toTimestamp(file.lastModified ?? Date.now()) }));
      return Promise.resolve(files);
    },

    getFileSize(fileName) {
      const file = getFile(fileName);
      return Promise.resolve(file.exists ? file.size : null);
    },

    getFileUri: (fileName) => Promise.resolve(getFile(fileName).uri),

    readFile: (fileName) => getFile(fileName).bytes(),

    async writeFile(fileName, bytes) {
      const partialFile = new File(
        createPrivateDirectory(...pathSegments),
        fileName + PARTIAL_FILE_EXTENSION,
      );
      partialFile.create({ overwrite: true });
      await appendBytes(partialFile, bytes);
      await partialFile.move(getFile(fileName), { overwrite: true });
    },

    deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
      return Promise.resolve();
    },

    deleteAllFiles() {
      const directory = getPrivateDirectory(...pathSegments);
      if (directory.exists) directory.delete();
      return Promise.resolve();
    },
  };
}
