import { existsSync } from 'node:fs';
import path from 'node:path';
import { encode } from 'jpeg-js';
import type { AuthorizedApis } from '@/api/apiServices';
import type { Phone } from './phone';

// A TIFF structure with the tags Orientation = 6 and GPSLatitudeRef = N.
const EXIF_SEGMENT = Buffer.from(
  '457869660000 4d4d002a00000008 0002 011200030000000100060000 882500040000000100000026 00000000 0001 00010002000000024e000000 00000000'.replaceAll(
    ' ',
    '',
  ),
  'hex',
);

/** Returns a JPEG as a phone held upright saves it: on its side, with a GPS tag. Upright, its top half is white. */
export function createCameraJpeg(width = 400, height = 300) {
  const data = Buffer.alloc(width * height * 4);
  for (let y = 0; y < height; y++) data.fill(0xff, y * width * 4, (y + 0.5) * width * 4);
  const image = { width, height, data, exifBuffer: EXIF_SEGMENT };
  return encode(image).data;
}

export async function pickImage(phone: Phone, buttonName: string, bytes: Uint8Array) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
}

/** Adds the account's first photo and opens it in the viewer. */
export async function addPhoto(phone: Phone, modeName: 'Device only' | 'Cloud', bytes = createCameraJpeg()) {
  await openPhotoGrid(phone);
  await phone.press('Add your first photo');
  await pickImage(phone, 'Gallery', bytes);
  await phone.page.getByRole('img', { name: 'The selected photo' }).waitFor();
  await phone.page.getByRole('radio', { name: modeName }).click();
  await phone.press('Save');
  await phone.press(/^Photo of/);
}

export async function openPhotoGrid(phone: Phone) {
  await phone.openTab('Diary');
  await phone.openTab('Photos');
}

/** Changes the mode of the photo that the viewer shows. */
export async function switchPhotoMode(phone: Phone, modeName: 'Device only' | 'Cloud') {
  await phone.press('Edit photo');
  await phone.page.getByRole('radio', { name: modeName }).click();
  await phone.press('Save');
}

export async function listServerPhotos({ syncApi }: AuthorizedApis) {
  const { records } = await syncApi.pullRecords(null);
  return records.filter((record) => record.entity === 'photo');
}

/** Looks into the directory that stands in for S3 on the dev server. */
export function hasStoredObject(remoteKey: string) {
  return existsSync(path.join(__dirname, '../../server/.dev-photos', remoteKey));
}
