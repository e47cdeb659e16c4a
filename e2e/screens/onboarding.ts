import { expect } from '../support/fixtures';
import { waitForText, type Scenarios } from '../support/scenario';
import { signUp } from '../support/signUp';

export const onboardingScenarios: Scenarios = {
  async onboarding({ openPhone, t, capture }) {
    const phone = await openPhone();
    const { page } = phone;
    await signUp(phone);
    await capture(phone, 'onboarding-1-consent');
    await phone.press(t('continue'));
    await waitForText(phone, t('checkFields'));
    await capture(phone, 'onboarding-1-consent-missing');
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    await phone.press(t('continue'));
    await phone.fill(t('settings:profile.name'), 'Anna');
    await capture(phone, 'onboarding-2-profile');
    await phone.press(t('continue'));
    await phone.fill(t('injections:medications.name'), 'Semaglutid');
    await capture(phone, 'onboarding-3-medication');
    await phone.press(t('continue'));
    await expect(page.getByRole('switch')).toBeVisible();
    await capture(phone, 'onboarding-4-reminder');
    await phone.press(t('onboarding:finish'));
    await waitForText(phone, t('noEntries'));
    await capture(phone, 'home-empty');

    await phone.openTab(t('tabs.diary'));
    await waitForText(phone, t('weight:empty.action'));
    await capture(phone, 'weight-empty');
    await phone.openTab(t('diarySections.injections'));
    await waitForText(phone, t('injections:empty.message'));
    await capture(phone, 'injections-empty');
    await phone.openTab(t('diarySections.checkIns'));
    await waitForText(phone, t('checkIns:addForDay'));
    await capture(phone, 'check-ins-empty');

    await phone.openTab(t('diarySections.weight'));
    await phone.press(t('weight:empty.action'));
    await expect(page.getByRole('slider')).toBeVisible();
    await capture(phone, 'weight-form-first');
  },
};
