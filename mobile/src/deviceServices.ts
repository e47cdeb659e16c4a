import { createHttpApiServices } from '@/api/apiServices';
import type { Services } from '@/providers/services';
import { createDeviceDocumentServices } from '@/services/documents/documentServices';
import { createDevicePhotoServices } from '@/services/photos/photoServices';
import type { BuildConfig } from '@/services/platform/buildConfig';
import { createDevicePlatformServices } from '@/services/platform/platformServices';
import { createDeviceSecurityServices } from '@/services/security/securityServices';
import { createDeviceStorageServices } from '@/services/storage/storageServices';

export function createDeviceServices(buildConfig: BuildConfig): Services {
  return {
    ...createHttpApiServices(buildConfig.apiUrl),
    ...createDeviceDocumentServices(),
    ...createDevicePhotoServices(),
    ...createDevicePlatformServices(buildConfig),
    ...createDeviceSecurityServices(),
    ...createDeviceStorageServices(),
  };
}
