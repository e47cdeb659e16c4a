import type { PhotoServices } from '@/services/photos/photoServices';

export type FakePhotoServices = PhotoServices;

export function createFakePhotoServices(): FakePhotoServices {
  return {};
}
