import { addDays } from '@/domain/dates';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { createCloudPhoto } from '@/testing/photoRows';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { generateDemoPhotos } from '@etappe/dev/demo/demoPhotos';
import { createTestAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { pickImage } from '../support/photos';
import { waitForText, type Scenarios } from '../support/scenario';

const DAILY_PHOTO_COUNT = 45;
const LONGEST_CAPTION = 'Morgens vor dem Frühstück. '.repeat(8).slice(0, MAX_TEXT_LENGTHS.caption);

async function waitForImages({ page }: Phone, minCount: number) {
  const images = page.locator('img').filter({ visible: true });
  await expect.poll(() => images.count()).toBeGreaterThanOrEqual(minCount);
  await images.evaluateAll((elements: HTMLImageElement[]) =>
    Promise.all(elements.map((image) => image.decode())),
  );
}

function createDiary(userId: string) {
  return generateDemoDiary({ userId, now: new Date().toISOString() });
}

export const photosScenarios: Scenarios = {
  async 'first photo'({ openPhone, t, capture }) {
    const account = await createTestAccount();
    const phone = await openPhone(account);
    const { page } = phone;
    await phone.openTab(t('tabs.diary'));
    await phone.openTab(t('diarySections.photos'));
    await waitForText(phone, t('photos:empty.title'));
    await capture(phone, 'photos-empty');

    await phone.press(t('photos:empty.action'));
    await expect(page.getByText(t('photos:source.camera'), { exact: true })).toBeVisible();
    await capture(phone, 'photo-form-empty');
    // Every permission that is not listed is denied.
    await page.context().grantPermissions([]);
    await phone.press(t('photos:source.camera'));
    await waitForText(phone, t('photos:source.cameraDenied'));
    await capture(phone, 'photo-form-denied');
    for (const { bytes } of generateDemoPhotos(createDiary(account.userId), 1))
      await pickImage(phone, t('photos:source.gallery'), bytes);
    await page.getByRole('radio', { name: t('photos:storage.cloud.message') }).click();
    await waitForImages(phone, 1);
    await capture(phone, 'photo-form');

    await page.route(`${API_URL}/photos`, (route) => route.fulfill({ status: 503 }));
    await phone.press(t('save'));
    await waitForText(phone, t('photos:uploadErrors.other'));
    await waitForImages(phone, 1);
    await capture(phone, 'photos-upload-failed');
  },

  async 'photos of six months'({ openPhone, t, capture }) {
    const account = await createTestAccount((userId) => {
      const diary = createDiary(userId);
      return { ...diary, photos: generateDemoPhotos(diary) };
    });
    const phone = await openPhone(account);
    const { page } = phone;
    const firstTile = page.getByRole('button', { name: t('photos:statuses.uploaded') }).first();
    await phone.setOnline(false);
    await phone.openTab(t('tabs.diary'));
    await phone.openTab(t('diarySections.photos'));
    await firstTile.click();
    await waitForText(phone, t('photos:problems.notDownloaded'));
    await capture(phone, 'photo-viewer-offline');

    await phone.setOnline(true);
    await waitForImages(phone, 2);
    await capture(phone, 'photo-viewer');
    await phone.press(t('photos:editTitle'));
    await expect(page.getByRole('radio').first()).toBeVisible();
    await waitForImages(phone, 1);
    await capture(phone, 'photo-edit');
    await phone.press(t('close'));
    await expect(page.getByRole('button', { name: t('photos:viewer.zoom') })).toBeVisible();
    await phone.press(t('close'));
    await waitForImages(phone, 6);
    await capture(phone, 'photos');

    await page.getByRole('button', { name: t('photos:compare.title') }).click();
    await expect(page.getByRole('radio', { name: t('photos:compare.slider') })).toBeVisible();
    await waitForImages(phone, 6);
    await capture(phone, 'photos-compare');
    await page.getByRole('radio', { name: t('photos:compare.slider') }).click();
    await waitForImages(phone, 6);
    await capture(phone, 'photos-compare-slider');
  },

  async 'daily photos'({ openPhone, t, capture }) {
    const account = await createTestAccount((userId) => {
      const portraits = generateDemoPhotos(createDiary(userId), 4);
      const photos = Array.from({ length: DAILY_PHOTO_COUNT }, (_, index) => ({
        ...createCloudPhoto(addDays('2026-12-31', -index), portraits[index % portraits.length]?.bytes),
        caption: index === DAILY_PHOTO_COUNT - 1 ? LONGEST_CAPTION : null,
      }));
      return { photos };
    });
    const phone = await openPhone(account);
    const { page } = phone;
    const oldestTile = page.getByRole('button', { name: LONGEST_CAPTION });
    await phone.openTab(t('tabs.diary'));
    await phone.openTab(t('diarySections.photos'));
    await waitForImages(phone, 11);
    await capture(phone, 'photos-full');

    await page.mouse.move(160, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 50_000);
      await expect(oldestTile).toBeVisible({ timeout: 500 });
    }).toPass();
    await oldestTile.click();
    await waitForText(phone, LONGEST_CAPTION);
    await waitForImages(phone, 1);
    await capture(phone, 'photo-viewer-full');
  },
};
