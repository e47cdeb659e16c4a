import { toTimestamp } from '@/domain/dates';
import type { FileStore } from '@/services/photos/fileStore';

/** Keeps the files in the browser's Cache Storage, which survives a reload and writes atomically. */
export function createBrowserFileStore(...pathSegments: string[]): FileStore {
  const cacheName = pathSegments.join('/');

  async function findBlob(fileName: string): Promise<Blob | undefined> {
    return (await caches.match(`/${fileName}`, { cacheName }))?.blob();
  }

  async function readBlob(fileName: string): Promise<Blob> {
    const blob = await findBlob(fileName);
    if (!blob) throw new Error(`file ${cacheName}/${fileName} does not exist`);
    return blob;
  }

  return {
    async listFiles() {
      const requests = await (await caches.open(cacheName)).keys();
      const modifiedAt = toTimestamp(Date.now());
      return requests.map(({ url }) => ({ fileName: new URL(url).pathname.slice(1), modifiedAt }));
    },
    getFileSize: async (fileName) => (await findBlob(fileName))?.size ?? null,
    getFileUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
    readFile: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
    async writeFile(fileName, bytes) {
      const response = new Response(new Blob([bytes.slice()], { type: 'image/jpeg' }));
      await (await caches.open(cacheName)).put(`/${fileName}`, response);
    },
    async deleteFile(fileName) {
      await (await caches.open(cacheName)).delete(`/${fileName}`);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}
