export type SecurityServices = { readonly security?: never };

export function createDeviceSecurityServices(): SecurityServices {
  return {};
}
