export type PhotoServices = { readonly photo?: never };

export function createDevicePhotoServices(): PhotoServices {
  return {};
}
