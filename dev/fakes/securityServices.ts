import type { SecurityServices } from '@/services/security/securityServices';

export type FakeSecurityServices = SecurityServices;

export function createFakeSecurityServices(): FakeSecurityServices {
  return {};
}
