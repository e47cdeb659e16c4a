import { addDays } from '@/domain/dates';
import { createInjection, createMedication, createWeightEntry } from '@/testing/diaryRows';
import { createDemoAccount, createTestAccount } from '../support/accounts';
import { getToday } from '../support/dates';
import { injectDatabaseFault, injectRenderFault } from '../support/faults';
import { expect } from '../support/fixtures';
import type { Scenarios } from '../support/scenario';
import { signUp } from '../support/signUp';

export const diaryScenarios: Scenarios = {
  async onboarding({ openPhone, t, capture }) {
    const phone = await openPhone();
    const { page } = phone;
    await signUp(phone);
    await capture(phone, 'onboarding-1-consent');
    await phone.press(t('continue'));
    await expect(page.getByText(t('checkFields'))).toBeVisible();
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
    await expect(page.getByText(t('noEntries'))).toBeVisible();
    await capture(phone, 'home-empty');

    await phone.openTab(t('tabs.diary'));
    await expect(page.getByText(t('weight:empty.action'))).toBeVisible();
    await capture(phone, 'weight-empty');
    await phone.openTab(t('diarySections.injections'));
    await expect(page.getByText(t('injections:empty.message'))).toBeVisible();
    await capture(phone, 'injections-empty');
    await phone.openTab(t('diarySections.checkIns'));
    await expect(page.getByText(t('checkIns:addForDay'))).toBeVisible();
    await capture(phone, 'check-ins-empty');

    await phone.openTab(t('diarySections.weight'));
    await phone.press(t('weight:empty.action'));
    await expect(page.getByRole('slider')).toBeVisible();
    await capture(phone, 'weight-form-first');
  },

  async 'diary of six months'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language }));
    const { page } = phone;
    await phone.press(t('appLock:offer.decline'));
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText(t('appLock:offer.title'))).toBeHidden();
    await capture(phone, 'home');

    await phone.openTab(t('tabs.diary'));
    await page.getByRole('img', { name: /kg/ }).click();
    await expect(page.getByTestId('chart-tooltip')).toBeVisible();
    await capture(phone, 'weight');
    await page.getByTestId('month-list').getByRole('button').first().click();
    await phone.press(t('delete'));
    await expect(page.getByText(t('weight:deleteTitle'))).toBeVisible();
    await capture(phone, 'weight-delete');
    await phone.pressInDialog(t('cancel'));
    await phone.press(t('close'));

    await phone.openTab(t('diarySections.injections'));
    await expect(page.getByText(t('injections:dosePeriods.title'))).toBeVisible();
    await capture(phone, 'injections');
    await phone.press(t('injections:dosePeriods.showEarlier'));
    await phone.scrollTo(t('injections:dosePeriods.title'));
    await capture(phone, 'injections-doses');

    await phone.openTab(t('diarySections.checkIns'));
    await phone.press(t('checkIns:calendar.previousMonth'));
    await capture(phone, 'check-ins');
    await phone.scrollTo(t('checkIns:levelChart.title'));
    await capture(phone, 'check-ins-overview');
    await phone.scrollTo(t('checkIns:grid.title'));
    await capture(phone, 'check-ins-symptoms');

    await phone.press(t('newEntry.title'));
    await capture(phone, 'home-add-sheet');
  },

  async 'entry forms'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language }));
    const { page } = phone;
    await phone.press(t('newEntry.weight.action'));
    await expect(page.getByRole('slider')).toBeVisible();
    await capture(phone, 'weight-form');
    await phone.fill(t('weight:weight'), '15');
    await phone.press(t('addNote'));
    await phone.press(t('save'));
    await expect(page.getByText(t('checkFields'))).toBeVisible();
    await capture(phone, 'weight-form-invalid');
    await phone.fill(t('weight:weight'), '192');
    await phone.press(t('save'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(phone, 'weight-form-typing-check');
    await phone.pressInDialog(t('weight:typingCheck.confirm'));
    await expect(page.getByText(t('weight:saved'))).toBeVisible();
    await capture(phone, 'home-toast');

    await phone.launch('/injections/new');
    await expect(page.getByRole('radio')).toHaveCount(6);
    await capture(phone, 'injection-form');
    await page.getByRole('radio', { name: t('injections:sites.thigh_right') }).click();
    await capture(phone, 'injection-form-site');
    await phone.launch();

    await phone.press(t('newEntry.checkIn.action'));
    await page.getByRole('radio', { name: `${t('checkIns:mood')} 4` }).click();
    await page.getByRole('radio', { name: `${t('checkIns:energy')} 3` }).click();
    await page.getByRole('checkbox', { name: t('checkIns:symptoms.nausea') }).click();
    await page.getByRole('checkbox', { name: t('checkIns:symptoms.reduced_appetite') }).click();
    await capture(phone, 'check-in-form');
  },

  async 'long texts, offline and without the notification permission'({ openPhone, t, capture }) {
    const longMedication = createMedication({
      name: 'Semaglutid-Injektionslösung im Fertigpen mit vier Dosen',
      defaultDose: '0,25 mg (18 Klicks am Pen)',
    });
    const dailyMedication = createMedication({ name: 'Liraglutid', defaultDose: '3 mg', intervalDays: 1 });
    const phone = await openPhone(
      await createTestAccount(() => ({
        medications: [
          longMedication,
          dailyMedication,
          createMedication({ name: 'Tirzepatid', archived: true }),
        ],
        injectionLogs: [
          createInjection(longMedication, addDays(getToday(), -19)),
          createInjection(dailyMedication, addDays(getToday(), -1)),
        ],
        weightEntries: [
          { ...createWeightEntry(addDays(getToday(), -40), 188.8), note: 'Donaudampfschiff'.repeat(30) },
        ],
      })),
    );
    const { page } = phone;
    await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
    await phone.setOnline(false);
    await phone.launch();
    await expect(page.getByText(t('reminders:permissionMissing'))).toBeVisible();
    await capture(phone, 'home-permission-denied');
    await phone.openTab(t('tabs.diary'));
    await expect(page.getByText(t('weight:chart.notEnoughData'))).toBeVisible();
    await capture(phone, 'weight-one-entry');
    await phone.launch('/medications');
    await expect(page.getByText('Tirzepatid')).toBeVisible();
    await capture(phone, 'medications');
    await phone.press(/^Liraglutid/);
    await expect(page.getByRole('switch')).toBeVisible();
    await capture(phone, 'medication-form');
    await phone.launch('/injections/new');
    await phone.fill(t('injections:dose'), '0,5 mg');
    await capture(phone, 'injection-form-new-dose');
  },

  async 'diary of ten years'({ openPhone, t, language, capture }) {
    const phone = await openPhone(
      await createDemoAccount({ language, dayCount: 3650, hasDailyEntries: true }),
    );
    await phone.openTab(t('tabs.diary'));
    await phone.page.getByRole('radio', { name: t('weight:chart.periods.all') }).click();
    await expect(phone.page.getByRole('img', { name: /36\d\d/ })).toBeVisible();
    await capture(phone, 'weight-ten-years');
  },

  async 'diary while loading and after errors'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language, dayCount: 30 }));
    const { page } = phone;
    await phone.press(t('newEntry.weight.action'));
    await phone.press(t('addNote'));
    await phone.fill(t('note'), t('today'));
    await injectDatabaseFault(phone, 'error');
    await phone.press(t('save'));
    await expect(page.getByText(t('saveFailed'))).toBeVisible();
    await capture(phone, 'weight-form-save-failed');
    await phone.press(t('close'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(phone, 'weight-form-discard');
    await phone.pressInDialog(t('discard.confirm'));

    await phone.openTab(t('tabs.diary'));
    await expect(page.getByText(t('loadError.title'))).toBeVisible();
    await capture(phone, 'weight-load-error');
    await injectDatabaseFault(phone, 'timeout');
    await phone.press(t('retry'));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(phone, 'weight-loading');

    await phone.launch();
    await phone.openTab(t('tabs.diary'));
    await injectRenderFault(phone);
    await phone.openTab(t('diarySections.checkIns'));
    await expect(page.getByText(t('renderError.title'))).toBeVisible();
    await capture(phone, 'render-error');
  },

  async settings({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language, dayCount: 30 }));
    await phone.press(t('home:settings'));
    await expect(phone.page.getByText(t('settings:profile.summary'))).toBeVisible();
    await capture(phone, 'settings');
    await phone.scrollTo(t('settings:display'));
    await capture(phone, 'settings-data');
    await phone.scrollTo(t('account:settingsTitle'));
    await capture(phone, 'settings-account');
    await phone.page.getByText(/^Etappe \d/).scrollIntoViewIfNeeded();
    await capture(phone, 'settings-legal');
    await phone.press(new RegExp(t('settings:profile.summary')));
    await expect(phone.page.getByRole('textbox')).toHaveCount(2);
    await capture(phone, 'settings-profile');
    await phone.launch('/weight/unknown');
    await expect(phone.page.getByText(t('entryMissing.title'))).toBeVisible();
    await capture(phone, 'entry-missing');
    await phone.launch('/unknown');
    await capture(phone, 'not-found');
  },
};
