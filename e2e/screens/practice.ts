import { expect } from '@playwright/test';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { generateDemoPhotos } from '@etappe/dev/demo/demoPhotos';
import { createDemoAccount, createTestAccount } from '../support/accounts';
import { downloadZip } from '../support/documents';
import { waitForText, type Scenarios } from '../support/scenario';

export const practiceScenarios: Scenarios = {
  async 'practice with entries'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language }));
    const { page } = phone;
    await phone.openTab(t('tabs.practice'));
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    await capture(phone, 'practice');

    await page.getByRole('checkbox').first().click();
    await page.getByRole('button', { name: t('done') }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('checkbox').first()).toBeChecked();
    await capture(phone, 'practice-answer');

    await phone.openTab(t('practice:question.statuses.answered'));
    await expect(page.getByRole('checkbox')).toHaveCount(6);
    await capture(phone, 'practice-answered');

    await page
      .getByRole('button', { name: `${t('practice:question.answer')}: ` })
      .first()
      .click();
    await expect(page.getByRole('textbox')).toHaveCount(2);
    await capture(phone, 'practice-question-form');
    await phone.press(t('close'));

    await phone.press(t('practice:appointments.title'));
    await expect(page.getByText(t('practice:appointments.past'), { exact: true })).toBeVisible();
    await capture(phone, 'practice-appointments');

    await phone.press(t('practice:appointment.newTitle'));
    await expect(page.getByRole('textbox')).toBeVisible();
    await capture(phone, 'practice-appointment-form');
  },

  async 'practice without entries'({ openPhone, t, capture }) {
    const phone = await openPhone(await createTestAccount());
    await phone.openTab(t('tabs.practice'));
    await waitForText(phone, t('practice:questions.empty.open.message'));
    await capture(phone, 'practice-empty');

    await phone.press(t('practice:question.newTitle'));
    await phone.press(t('save'));
    await waitForText(phone, t('validation:required'));
    await capture(phone, 'practice-question-invalid');
    await phone.press(t('close'));

    await phone.press(t('practice:appointments.title'));
    await waitForText(phone, t('practice:appointments.emptyTitle'));
    await capture(phone, 'practice-appointments-empty');
  },

  async 'report and export'({ openPhone, t, language, capture }) {
    const account = await createTestAccount((userId) => {
      const diary = generateDemoDiary({ userId, now: new Date().toISOString(), language });
      return { ...diary, photos: generateDemoPhotos(diary) };
    });
    const phone = await openPhone(account);
    const { page } = phone;
    await phone.openTab(t('tabs.practice'));
    await phone.press(t('practice:overview.createReport'));
    await waitForText(phone, t('report:sectionDetails.photos', { count: 0 }));
    await capture(phone, 'report');

    await page.getByRole('radio', { name: t('report:presets.custom') }).click();
    await capture(phone, 'report-custom-range');

    await page.getByRole('switch', { name: t('report:sections.photos') }).click();
    await page.getByRole('checkbox').first().click();
    await expect(page.getByRole('checkbox').first().locator('img')).toBeVisible();
    await page.getByText(t('export:subtitle')).scrollIntoViewIfNeeded();
    await capture(phone, 'report-photos');

    await page.getByRole('button', { name: t('export:title') }).click();
    await waitForText(phone, t('export:introduction.title'));
    await capture(phone, 'export');

    await phone.setOnline(false);
    await downloadZip(phone, t('export:create'));
    await waitForText(phone, t('export:ready.title'));
    await capture(phone, 'export-ready-offline');
  },
};
