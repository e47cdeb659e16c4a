import { decode } from 'jpeg-js';
import { createCloudPhoto } from '@/testing/photoRows';
import { createTestAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  addPhoto,
  createCameraJpeg,
  listServerPhotos,
  openPhotoGrid,
  switchPhotoMode,
} from './support/photos';

function getViewerImages({ page }: Phone) {
  return page.getByRole('img', { name: /^Photo of/ }).locator('img');
}

function createAccountWithPhotos(...dates: string[]) {
  return createTestAccount(() => ({
    photos: dates.map((date) => createCloudPhoto(date, createCameraJpeg())),
  }));
}

test('a camera photo is stored upright, with at most 2048 px and without metadata', async ({ openPhone }) => {
  const account = await createTestAccount();
  const phone = await openPhone(account);

  await addPhoto(phone, 'Cloud', createCameraJpeg(4000, 3000));
  await expect(phone.getVisibleText('Uploaded')).toBeVisible();

  const [record] = await listServerPhotos(account.apis);
  const bytes = Buffer.from(await account.apis.photoApi.downloadPhoto(String(record?.data?.remoteKey)));
  const { width, height, data } = decode(bytes);
  expect({ width, height }).toEqual({ width: 1536, height: 2048 });
  expect(data[(width - 1) * 4], 'the top right pixel is white').toBeGreaterThan(240);
  expect(bytes.includes('Exif')).toBe(false);
});

test('an upload survives a relaunch and resumes with the connection', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await phone.setOnline(false);
  await addPhoto(phone, 'Cloud');

  await phone.launch('/diary?section=photos');
  await phone.press(/Upload pending$/);
  await phone.setOnline(true);

  await expect(phone.getVisibleText('Uploaded')).toBeVisible();
});

test('a second phone keeps a downloaded photo for offline use', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithPhotos('2026-07-12'));
  await openPhotoGrid(phone);
  await expect(phone.page.getByRole('button', { name: /^Photo of/ }).locator('img')).toBeVisible();

  await phone.setOnline(false);
  await phone.launch('/diary?section=photos');
  await phone.press(/^Photo of/);

  await expect(getViewerImages(phone)).toBeVisible();
});

test('a phone that has not downloaded a photo moves it from the cloud to the device', async ({
  openPhone,
}) => {
  const account = await createTestAccount();
  const firstPhone = await openPhone(account);
  await addPhoto(firstPhone, 'Cloud');
  await expect(firstPhone.getVisibleText('Uploaded')).toBeVisible();
  const [record] = await listServerPhotos(account.apis);
  const secondPhone = await openPhone(account);
  await secondPhone.setOnline(false);
  await openPhotoGrid(secondPhone);
  await secondPhone.press(/^Photo of/);

  await switchPhotoMode(secondPhone, 'Device only');
  await expect(secondPhone.page.getByText('This phone has to download the photo first')).toBeVisible();
  await secondPhone.setOnline(true);
  await secondPhone.press('Save');

  for (const phone of [secondPhone, firstPhone]) {
    await expect(getViewerImages(phone)).toBeVisible();
    await expect(phone.getVisibleText('Device only')).toBeVisible();
  }
  expect(await listServerPhotos(account.apis)).toMatchObject([
    { data: null, deletionReason: 'moved_to_device' },
  ]);
  await expect(account.apis.photoApi.downloadPhoto(String(record?.data?.remoteKey))).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a swipe in the viewer turns to the older photo', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithPhotos('2026-07-12', '2026-10-10'));
  const { page } = phone;
  await openPhotoGrid(phone);
  await phone.press(/^Photo of 10 October/);
  await expect(page.getByText('1 of 2')).toBeVisible();

  await page.mouse.move(350, 350);
  await page.mouse.down();
  await page.mouse.move(40, 350, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a pinch in the viewer zooms in', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithPhotos('2026-07-12'));
  await openPhotoGrid(phone);
  await phone.press(/^Photo of/);
  await expect(getViewerImages(phone)).toBeVisible();

  for (const distance of [30, 45, 60, 80, 100, 125, 150]) {
    const touchPoints = [195 - distance, 195 + distance].map((x, id) => ({ x, y: 350, id }));
    await phone.devToolsSession.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }

  await expect.poll(async () => (await getViewerImages(phone).boundingBox())?.width).toBeGreaterThan(600);
});
