import './preview.css';
import { createHttpApiServices } from '@/api/apiServices';
import type { Services } from '@/providers/services';
import type { BuildConfig } from '@/services/platform/buildConfig';
import { createBrowserDocumentServices } from './documentServices';
import { createBrowserPhotoServices } from './photoServices';
import { createBrowserPlatformServices } from './platformServices';
import { createBrowserSecurityServices } from './securityServices';
import { createBrowserStorageServices } from './storageServices';

export function createBrowserServices(buildConfig: BuildConfig): Services {
  return {
    ...createHttpApiServices(buildConfig.apiUrl),
    ...createBrowserDocumentServices(),
    ...createBrowserPhotoServices(),
    ...createBrowserPlatformServices(buildConfig),
    ...createBrowserSecurityServices(),
    ...createBrowserStorageServices(),
  };
}
