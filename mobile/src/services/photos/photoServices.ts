import { createDeviceFileStore } from './fileStore';
import { deviceImageEncoder } from './imageEncoder';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { devicePhotoPicker, type PhotoPicker } from './photoPicker';

export interface PhotoServices {
  getPhotoFiles: (userId: string) => PhotoFiles;
  photoPicker: PhotoPicker;
}

export function createDevicePhotoServices(): PhotoServices {
  return {
    getPhotoFiles: (userId) => createPhotoFiles(userId, createDeviceFileStore, deviceImageEncoder),
    photoPicker: devicePhotoPicker,
  };
}
