import type { PhotoServices } from '@/services/photos/photoServices';

export function createBrowserPhotoServices(): PhotoServices {
  return {};
}
