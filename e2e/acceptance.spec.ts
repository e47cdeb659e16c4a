import { addDays } from '@/domain/dates';
import { createTherapy } from '@/testing/diaryRows';
import { createCloudPhoto } from '@/testing/photoRows';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createGroup } from '@etappe/dev/accounts/groups';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { createDemoAccount, createTestAccount } from './support/accounts';
import { getTimeInDays, getToday } from './support/dates';
import { logCheckIn, logInjection, logWeight, pullRecordData, readReminderTimes } from './support/diary';
import { createReportPdf } from './support/documents';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createNamedAccount, NINE_NAMES, submitInviteCode } from './support/group';
import {
  addPhoto,
  createCameraJpeg,
  hasStoredObject,
  listServerPhotos,
  switchPhotoMode,
} from './support/photos';

test('1: two weights appear in the chart and as a change on Home', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  const { page } = phone;

  await logWeight(phone, '92.4');
  await logWeight(phone, '90.0', addDays(getToday(), -10));

  await expect(phone.getVisibleText('+2.4 kg')).toBeVisible();
  await phone.openTab('Diary');
  await page.getByRole('radio', { name: '4W' }).click();
  await expect(page.getByRole('img', { name: 'Weight chart with 2 entries' })).toBeVisible();
});

test('2: a weight of 15 is refused', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await phone.press('Log weight');

  await phone.fill('Weight', '15');
  await phone.press('Save');

  await expect(phone.page.getByText('Enter a weight between 20 and 400 kg.')).toBeVisible();
});

test('3: an injection sets the due date, the reminder and the next site', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount(() => createTherapy()));
  const { page } = phone;
  const dueDate = new Date(addDays(getToday(), 7)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

  await logInjection(phone, 'Left abdomen');

  await expect(page.getByText(/^Next: /)).toContainText(dueDate);
  await expect.poll(() => readReminderTimes(phone)).toContain(getTimeInDays(7, '09:00'));
  await phone.press('Log injection');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Right abdomen/);
});

test("4: a second check-in updates the day's record", async ({ openPhone }) => {
  const account = await createTestAccount();
  const phone = await openPhone(account);
  await logCheckIn(phone, 2);

  await logCheckIn(phone, 5);

  await expect
    .poll(() => pullRecordData(account.apis, 'check_in'))
    .toMatchObject([{ date: getToday(), mood: 5 }]);
});

test('5: a device-only photo never reaches the server', async ({ openPhone }) => {
  const account = await createTestAccount();
  const phone = await openPhone(account);
  const requestedUrls: string[] = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  await addPhoto(phone, 'Device only');

  await expect(phone.page.getByText('Device only', { exact: true })).toBeVisible();
  await phone.launch();
  await expect(phone.page.getByText('Synced')).toBeVisible();
  expect(requestedUrls).not.toContain(`${API_URL}/photos`);
  expect(await listServerPhotos(account.apis)).toEqual([]);
});

test('6: a photo switched to the cloud offline uploads after reconnecting', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await addPhoto(phone, 'Device only');
  await phone.setOnline(false);

  await switchPhotoMode(phone, 'Cloud');
  await expect(phone.page.getByText('Upload pending')).toBeVisible();
  await phone.setOnline(true);

  await expect(phone.page.getByText('Uploaded', { exact: true })).toBeVisible();
});

test('7: the PDF has the chart, the tables, the open questions and the disclaimer', async ({
  openPhone,
  t,
}) => {
  const questionTexts = ['Can I take the pen on a flight?', 'When is my next blood test?'];
  const account = await createTestAccount((userId) => {
    const now = new Date().toISOString();
    const questions = questionTexts.map((text) => ({
      id: crypto.randomUUID(),
      text,
      status: 'open' as const,
      answer: null,
      createdAt: now,
      updatedAt: now,
    }));
    return { ...generateDemoDiary({ userId, now }), questions };
  });

  const pages = await createReportPdf(await openPhone(account), '30 days');

  for (const text of [
    'Dots: entries',
    'Date Time Medication Dose Site',
    'Date Mood Energy Symptoms',
    ...questionTexts,
  ])
    expect(pages.join()).toContain(text);
  for (const page of pages) expect(page).toContain(t('disclaimer'));
});

test('8: a user joins with the invite code and receives no weight', async ({ openPhone, t }) => {
  const inviteCode = await createGroup(await createDemoAccount());
  const phone = await openPhone(await createNamedAccount('Ben'));
  const responseBodies: Promise<string>[] = [];
  phone.page.on('response', (response) => {
    if (response.url().startsWith(API_URL) && response.status() === 200) responseBodies.push(response.text());
  });

  await phone.openTab('Group');
  await submitInviteCode(phone, t, inviteCode);
  await phone.press('Members: 2 of 10');

  await expect(phone.page.getByText('Ben', { exact: true })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Anna, Owner' })).toBeVisible();
  phone.page.removeAllListeners('response');
  const receivedText = (await Promise.all(responseBodies)).join();
  expect(receivedText).toContain('Anna');
  expect(receivedText).not.toMatch(/weightKg/i);
});

test('9: an eleventh member is refused', async ({ openPhone, t }) => {
  const members = await Promise.all(NINE_NAMES.map(createNamedAccount));
  const inviteCode = await createGroup(await createNamedAccount('Anna'), members);
  const phone = await openPhone(await createNamedAccount('Ben'));

  await phone.openTab('Group');
  await submitInviteCode(phone, t, inviteCode);

  await expect(phone.page.getByText('Group is full')).toBeVisible();
});

test('10: deleting the account removes its rows and objects', async ({ openPhone }) => {
  const account = await createTestAccount(() => ({
    photos: [createCloudPhoto('2026-07-12', createCameraJpeg())],
  }));
  const [record] = await listServerPhotos(account.apis);
  const remoteKey = String(record?.data?.remoteKey);
  expect(hasStoredObject(remoteKey)).toBe(true);
  const phone = await openPhone(account);

  await phone.press('Settings');
  await phone.press('Delete account');
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.press('Delete account permanently');

  await phone.press('Sign in');
  await phone.fill('E-mail address', account.email);
  await phone.fill('Password', TEST_PASSWORD);
  await phone.press('Sign in');
  await expect(phone.page.getByText('The e-mail address or the password is incorrect.')).toBeVisible();
  await expect(account.apis.syncApi.pullRecords(null)).rejects.toMatchObject({ code: 'account_deleted' });
  await expect.poll(() => hasStoredObject(remoteKey)).toBe(false);
});

test('11: a weight added offline survives a relaunch and syncs later', async ({ openPhone }) => {
  const account = await createTestAccount();
  const phone = await openPhone(account);
  await phone.setOnline(false);
  await logWeight(phone, '92.4');

  await phone.launch();

  await expect(phone.getVisibleText('92.4 kg')).toBeVisible();
  expect(await pullRecordData(account.apis, 'weight_entry')).toEqual([]);
  await phone.setOnline(true);
  await expect.poll(() => pullRecordData(account.apis, 'weight_entry')).toMatchObject([{ weightKg: 92.4 }]);
});
