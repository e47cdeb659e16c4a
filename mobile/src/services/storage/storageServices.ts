export type StorageServices = { readonly storage?: never };

export function createDeviceStorageServices(): StorageServices {
  return {};
}
