import type { StorageServices } from '@/services/storage/storageServices';

export function createBrowserStorageServices(): StorageServices {
  return {};
}
