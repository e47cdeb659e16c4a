import type { StorageServices } from '@/services/storage/storageServices';

export type FakeStorageServices = StorageServices;

export function createFakeStorageServices(): FakeStorageServices {
  return {};
}
