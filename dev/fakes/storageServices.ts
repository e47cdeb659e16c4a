import type { StorageServices } from '@/services/storage/storageServices';
import { createFakeDatabaseFiles, type FakeDatabaseFiles } from './databaseFiles';
import { createFakeNetwork, type FakeNetwork } from './network';
import { fakeRandom } from './random';
import { createFakeSecureStore, type FakeSecureStore } from './secureStore';

export interface FakeStorageServices extends StorageServices {
  databaseFiles: FakeDatabaseFiles;
  network: FakeNetwork;
  secureStore: FakeSecureStore;
}

export function createFakeStorageServices(): FakeStorageServices {
  return {
    databaseFiles: createFakeDatabaseFiles(),
    network: createFakeNetwork(),
    random: fakeRandom,
    secureStore: createFakeSecureStore(),
  };
}
