export type DocumentServices = { readonly document?: never };

export function createDeviceDocumentServices(): DocumentServices {
  return {};
}
