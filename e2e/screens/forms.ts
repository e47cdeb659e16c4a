import { createDemoAccount, createTestAccount } from '../support/accounts';
import { expect } from '../support/fixtures';
import { waitForText, type Scenarios } from '../support/scenario';

export const formsScenarios: Scenarios = {
  async 'entry forms'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language }));
    const { page } = phone;
    await phone.press(t('newEntry.weight.action'));
    await expect(page.getByRole('slider')).toBeVisible();
    await capture(phone, 'weight-form');
    await phone.fill(t('weight:weight'), '15');
    await phone.press(t('addNote'));
    await phone.press(t('save'));
    await waitForText(phone, t('checkFields'));
    await capture(phone, 'weight-form-invalid');
    await phone.fill(t('weight:weight'), '192');
    await phone.press(t('save'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(phone, 'weight-form-typing-check');
    await phone.pressInDialog(t('weight:typingCheck.confirm'));
    await waitForText(phone, t('weight:saved'));
    await capture(phone, 'home-toast');

    await phone.launch('/injections/new');
    await expect(page.getByRole('radio')).toHaveCount(6);
    await capture(phone, 'injection-form');
    await page.getByRole('radio', { name: t('injections:sites.thigh_right') }).click();
    await capture(phone, 'injection-form-site');
    await phone.press(t('save'));
    await waitForText(phone, t('injections:status.loggedToday'));
    await capture(phone, 'home-injection-logged');

    await phone.launch('/injections/new');
    await phone.press(t('save'));
    await waitForText(phone, t('injections:duplicate.title'));
    await capture(phone, 'injection-form-duplicate');

    await phone.launch('/check-in');
    await page.getByRole('radio', { name: `${t('checkIns:mood')} 4` }).click();
    await page.getByRole('radio', { name: `${t('checkIns:energy')} 3` }).click();
    await page.getByRole('checkbox', { name: t('checkIns:symptoms.nausea') }).click();
    await page.getByRole('checkbox', { name: t('checkIns:symptoms.reduced_appetite') }).click();
    await capture(phone, 'check-in-form');
  },

  async 'injection without a medication'({ openPhone, t, capture }) {
    const phone = await openPhone(await createTestAccount());
    await phone.press(t('newEntry.injection.action'));
    await waitForText(phone, t('injections:noMedication.message'));
    await capture(phone, 'injection-form-no-medication');
    await phone.press(t('injections:medications.manage'));
    await waitForText(phone, t('injections:medications.add'));
    await waitForText(phone, t('injections:noMedication.message'));
    await capture(phone, 'medications-empty');
  },
};
