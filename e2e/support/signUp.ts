import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { createEmailAddress, readCode } from './accounts';
import type { Phone } from './phone';

/** Signs up through the screens and stops at the first onboarding step. */
export async function signUp(phone: Phone) {
  const { page } = phone;
  const email = createEmailAddress();
  await phone.launch('/sign-up');
  await page.getByRole('textbox').first().fill(email);
  await page.locator('input[type=password]').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await page.locator('input[autocomplete=one-time-code]').fill(await readCode(email));
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  return { email };
}

/** In English. */
export async function completeOnboarding(phone: Phone) {
  await phone.page.getByRole('checkbox').nth(0).click();
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.press('Continue');
  await phone.fill('Your name', 'Anna');
  await phone.press('Continue');
  await phone.fill('Name of the medication', 'Semaglutide');
  await phone.fill('Usual dose', '0,25 mg');
  await phone.press('Continue');
  await phone.press('Start my diary');
}
