import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { deleteCacheDirectory } from '../storage/cacheDirectory';

export type PhotoSource = 'camera' | 'gallery';

export interface PickedImage {
  /** A copy in the cache that still has its metadata. */
  uri: string;
  /** The EXIF tag DateTimeOriginal: `YYYY:MM:DD HH:mm:ss` in local time. */
  exifTime: string | null;
}

export interface PhotoPicker {
  /** The gallery needs no permission. */
  requestCameraPermission: () => Promise<boolean>;
  /** Returns null if the user cancels. */
  pickImage: (source: PhotoSource) => Promise<PickedImage | null>;
  /** Returns, once, the image of a pick during which Android destroyed the activity. */
  takePendingImage: () => Promise<PickedImage | null>;
  deleteCachedImages: () => void;
}

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true, quality: 1 };
const PICKER_CACHE_DIRECTORY_NAME = 'ImagePicker';

function toPickedImage({ assets }: ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const exifTime: unknown = asset.exif?.DateTimeOriginal;
  return { uri: asset.uri, exifTime: typeof exifTime === 'string' ? exifTime : null };
}

export const devicePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return toPickedImage(await launchPicker(PICKER_OPTIONS));
  },

  async takePendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImage(result) : null;
  },

  deleteCachedImages: () => deleteCacheDirectory(PICKER_CACHE_DIRECTORY_NAME),
};
