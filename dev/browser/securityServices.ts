import type { SecurityServices } from '@/services/security/securityServices';

export function createBrowserSecurityServices(): SecurityServices {
  return {};
}
