import { expect } from '@playwright/test';
import type { AuthorizedApis } from '@/api/apiServices';
import type { EntityName } from '@/domain/entityNames';
import type { Phone } from './phone';

// These steps are in English, and start and end on a tab.

async function openForm(phone: Phone, entryName: string) {
  await phone.press('New entry');
  await phone.pressInDialog(entryName);
}

export async function saveForm(phone: Phone) {
  await phone.press('Save');
  await expect(phone.page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
}

export async function logWeight(phone: Phone, weight: string, date?: string) {
  await openForm(phone, 'Weight');
  await phone.fill('Weight', weight);
  if (date) await phone.pickValue('Date', date);
  await saveForm(phone);
}

export async function logInjection(phone: Phone, site: string) {
  await openForm(phone, 'Injection');
  await phone.page.getByRole('radio', { name: site }).click();
  await saveForm(phone);
}

export async function logCheckIn(phone: Phone, mood: number) {
  await openForm(phone, 'Check-in');
  await phone.page.getByRole('radio', { name: `Mood ${mood} of 5` }).click();
  await phone.page.getByRole('radio', { name: 'Energy 3 of 5' }).click();
  await saveForm(phone);
}

export async function addQuestion(phone: Phone, text: string) {
  await openForm(phone, 'Question');
  await phone.page.getByRole('textbox').first().fill(text);
  await saveForm(phone);
}

export async function waitUntilSynced({ page }: Phone) {
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
}

/** Returns the data of the account's records of one entity, as the server holds them. */
export async function pullRecordData({ syncApi }: AuthorizedApis, entity: EntityName) {
  const { records } = await syncApi.pullRecords(null);
  return records.filter((record) => record.entity === entity).map(({ data }) => data);
}

export function readReminderTimes({ page }: Phone) {
  return page.evaluate(() => window.etappeNotifications.state.schedule.map(({ triggerAt }) => triggerAt));
}
