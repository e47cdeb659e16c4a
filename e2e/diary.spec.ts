import { addDays } from '@/domain/dates';
import { createWeightEntry } from '@/testing/diaryRows';
import { createTestAccount } from './support/accounts';
import { getToday } from './support/dates';
import { addQuestion, logCheckIn, logInjection, logWeight, saveForm, waitUntilSynced } from './support/diary';
import { createReportPdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { completeOnboarding, signUp } from './support/signUp';

/** Yesterday's weight is 90.0 kg, and each earlier day is 0.1 kg heavier. */
function createAccountWithWeights(entryCount: number) {
  return createTestAccount(() => ({
    weightEntries: Array.from({ length: entryCount }, (_, index) =>
      createWeightEntry(addDays(getToday(), -1 - index), (900 + index) / 10),
    ),
  }));
}

test('entries made offline reach a second phone and its PDF', async ({ openPhone }) => {
  const firstPhone = await openPhone();
  const account = await signUp(firstPhone);
  await completeOnboarding(firstPhone);
  await waitUntilSynced(firstPhone);

  await firstPhone.setOnline(false);
  await logWeight(firstPhone, '92,4');
  await logInjection(firstPhone, 'Left thigh');
  await logCheckIn(firstPhone, 4);
  await addQuestion(firstPhone, 'Can I take the pen on a flight?');
  await firstPhone.launch();
  await expect(firstPhone.page.getByText('Saved on this phone')).toBeVisible();
  await firstPhone.setOnline(true);
  await waitUntilSynced(firstPhone);

  const secondPhone = await openPhone(account);
  for (const text of ['92.4 kg', 'Logged today', /^Mood 4 of 5/])
    await expect(secondPhone.getVisibleText(text)).toBeVisible();
  const pdfText = (await createReportPdf(secondPhone)).join();
  for (const text of ['92.4 kg', 'Semaglutide 0,25 mg', 'Left thigh', 'Can I take the pen on a flight?'])
    expect(pdfText).toContain(text);
});

test('150.0 lb is still 150.0 lb on a second phone', async ({ openPhone }) => {
  const account = await createTestAccount();
  const phone = await openPhone(account);
  await phone.launch('/profile');
  await phone.page.getByRole('radio', { name: 'Pounds (lb)' }).click();
  await saveForm(phone);

  await logWeight(phone, '150.0');
  await waitUntilSynced(phone);

  await expect((await openPhone(account)).getVisibleText('150.0 lb')).toBeVisible();
});

test('dragging the ruler changes the weight', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithWeights(1));
  await phone.press('Log weight');

  await phone.dragHorizontally(phone.page.getByRole('slider'), -150);

  await expect(phone.page.getByRole('textbox', { name: 'Weight' })).toHaveValue(/^91\.\d$/);
});

test('scrubbing the chart shows the entry under the finger', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithWeights(3));
  await phone.openTab('Diary');

  await phone.dragHorizontally(phone.page.getByRole('img', { name: /^Weight chart/ }), -150);

  await expect(phone.page.getByTestId('chart-tooltip')).toContainText('90.2 kg');
});

test('a swipe and a confirmation delete a weight', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithWeights(1));
  await phone.openTab('Diary');

  await phone.dragHorizontally(phone.page.getByRole('button', { name: /^Yesterday/ }), -150);
  await phone.page.getByText('Delete', { exact: true }).click();
  await phone.pressInDialog('Delete');

  await expect(phone.page.getByRole('heading', { name: 'No entries yet' })).toBeVisible();
});

test('the list reaches the oldest of 182 weights with few rows mounted', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithWeights(182));
  const { page } = phone;
  await phone.openTab('Diary');
  await page.getByRole('button', { name: /^Yesterday/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /108\.1\skg/ })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  expect(await page.getByRole('button', { name: /\skg/ }).count()).toBeLessThan(60);
});

test('a discarded form saves nothing', async ({ openPhone }) => {
  const phone = await openPhone(await createTestAccount());
  await phone.press('Log weight');
  await phone.fill('Weight', '90');

  await phone.press('Close');
  await phone.pressInDialog('Discard');

  await expect(phone.page.getByRole('button', { name: /^No entries yet/ })).toBeVisible();
});
