import './preview.css';
import { createHttpApiServices } from '@/api/apiServices';
import type { Services } from '@/providers/services';
import type { BuildConfig } from '@/services/platform/buildConfig';
import { createBrowserDocumentServices } from './documentServices';
import { emulateFontScale } from './fontScale';
import { createBrowserPhotoServices } from './photoServices';
import { createBrowserPlatformServices } from './platformServices';
import { createBrowserSecurityServices } from './securityServices';
import { createBrowserStorageServices } from './storageServices';

export function createBrowserServices(buildConfig: BuildConfig): Services {
  const fontScale = localStorage.getItem('fontScale');
  if (fontScale !== null) emulateFontScale(Number(fontScale));
  return {
    ...createHttpApiServices(buildConfig.apiUrl),
    ...createBrowserDocumentServices(),
    ...createBrowserPhotoServices(),
    ...createBrowserPlatformServices(buildConfig),
    ...createBrowserSecurityServices(),
    ...createBrowserStorageServices(),
  };
}
