import { addDays } from '@/domain/dates';
import { createTherapy } from '@/testing/diaryRows';
import { createTestAccount } from './support/accounts';
import { getTimeInDays, getToday } from './support/dates';
import { logInjection, readReminderTimes } from './support/diary';
import { expect, test } from './support/fixtures';

const therapy = createTherapy(addDays(getToday(), -5));
const INITIAL_SCHEDULE = [getTimeInDays(2, '09:00'), getTimeInDays(3, '09:00')];

function createAccountWithTherapy() {
  return createTestAccount(() => therapy);
}

test('a new reminder time leaves one reminder and one follow-up', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithTherapy());
  await phone.press('Settings');

  await phone.pickValue('Reminder time', '18:00');

  await expect
    .poll(() => readReminderTimes(phone))
    .toEqual([getTimeInDays(2, '18:00'), getTimeInDays(3, '09:00')]);
});

test('each launch rebuilds the schedule without duplicates, also offline', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithTherapy());
  await phone.setOnline(false);

  await phone.launch();
  await phone.launch();

  await expect.poll(() => readReminderTimes(phone)).toEqual(INITIAL_SCHEDULE);
});

test('an injection on another phone moves the reminder', async ({ openPhone }) => {
  const account = await createAccountWithTherapy();
  const phone = await openPhone(account);
  await expect.poll(() => readReminderTimes(phone)).toEqual(INITIAL_SCHEDULE);

  await logInjection(await openPhone(account), 'Left thigh');

  await expect
    .poll(() => readReminderTimes(phone))
    .toEqual([getTimeInDays(7, '09:00'), getTimeInDays(8, '09:00')]);
});

test('a tap that launches the app opens the filled-in form', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithTherapy());
  await phone.page.evaluate(
    (id) => localStorage.setItem('launchMedicationId', id),
    therapy.medications[0]?.id ?? '',
  );

  await phone.launch();

  await expect(phone.page.getByRole('textbox', { name: 'Dose' })).toHaveValue('0,25 mg');
});

test('Home links to the system settings while the permission is denied', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithTherapy());
  await phone.page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));

  await phone.launch();

  await expect(phone.page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
});

test('signing out cancels the reminders', async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithTherapy());
  await phone.launch('/account/sign-out');
  await expect.poll(() => readReminderTimes(phone)).toEqual(INITIAL_SCHEDULE);

  await phone.press('Sign out');

  await expect.poll(() => readReminderTimes(phone)).toEqual([]);
});
