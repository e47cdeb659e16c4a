import { concatenateBytes } from '@/domain/concatenateBytes';
import type { Documents } from '@/services/documents/documents';

export interface FakeFile {
  name: string;
  /** For a PDF, the UTF-8 bytes of the printed HTML. */
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeDocuments extends Documents {
  sharedFiles: FakeFile[];
  /** Sets what the user picks next. */
  selectFiles: (files: FakeFile[]) => void;
  listTemporaryFiles: () => string[];
}

export interface FakeDocumentServices {
  documents: FakeDocuments;
}

/** Keeps files in memory. Without `openShareSheet`, shared files are collected in `sharedFiles`. */
export function createFakeDocuments(
  openShareSheet?: (file: FakeFile) => Promise<void> | void,
): FakeDocuments {
  const chunksByFileName = new Map<string, Uint8Array[]>();
  const sharedFiles: FakeFile[] = [];
  let selectedFiles: FakeFile[] = [];
  let isSharing = false;

  function getChunks(fileName: string): Uint8Array[] {
    const chunks = chunksByFileName.get(fileName);
    if (!chunks) throw new Error(`temporary file "${fileName}" does not exist`);
    return chunks;
  }

  function setChunks(fileName: string, chunks: Uint8Array[]): Promise<void> {
    chunksByFileName.set(fileName, chunks);
    return Promise.resolve();
  }

  return {
    printPdf: (fileName, html) => setChunks(fileName, [new TextEncoder().encode(html)]),
    createFile: (fileName) => setChunks(fileName, []),
    appendToFile: (fileName, bytes) => setChunks(fileName, [...getChunks(fileName), bytes]),
    async shareFile(name) {
      if (isSharing) throw new Error('shareFile was called while the share sheet is open');
      const file = { name, bytes: concatenateBytes(getChunks(name)) };
      isSharing = true;
      await (openShareSheet ? openShareSheet(file) : sharedFiles.push(file));
      isSharing = false;
    },
    pickFiles({ multiple }) {
      const files = selectedFiles.slice(0, multiple ? undefined : 1);
      selectedFiles = [];
      return Promise.resolve(
        files.map(({ name, bytes }) => ({
          name,
          byteCount: bytes.length,
          readBytes: () => Promise.resolve(bytes),
        })),
      );
    },
    deleteTemporaryFiles: () => chunksByFileName.clear(),
    sharedFiles,
    selectFiles(files) {
      selectedFiles = files;
    },
    listTemporaryFiles: () => [...chunksByFileName.keys()],
  };
}

export function createFakeDocumentServices(): FakeDocumentServices {
  return { documents: createFakeDocuments() };
}
