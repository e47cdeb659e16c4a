import { createContext } from 'react';
import type { ApiServices } from '@/api/apiServices';
import { useRequiredContext } from '@/design/useRequiredContext';
import type { DocumentServices } from '@/services/documents/documentServices';
import type { PhotoServices } from '@/services/photos/photoServices';
import type { PlatformServices } from '@/services/platform/platformServices';
import type { SecurityServices } from '@/services/security/securityServices';
import type { StorageServices } from '@/services/storage/storageServices';

/** Everything outside the app's own code. The entry point decides which implementations it gets. */
export type Services = ApiServices &
  DocumentServices &
  PhotoServices &
  PlatformServices &
  SecurityServices &
  StorageServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
