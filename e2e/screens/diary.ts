import { addDays } from '@/domain/dates';
import { createInjection, createMedication, createWeightEntry } from '@/testing/diaryRows';
import { createDemoAccount, createTestAccount } from '../support/accounts';
import { getToday } from '../support/dates';
import { expect } from '../support/fixtures';
import { waitForText, type Scenarios } from '../support/scenario';

export const diaryScenarios: Scenarios = {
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
    await waitForText(phone, t('weight:deleteTitle'));
    await capture(phone, 'weight-delete');
    await phone.pressInDialog(t('cancel'));
    await phone.press(t('close'));

    await phone.openTab(t('diarySections.injections'));
    await waitForText(phone, t('injections:dosePeriods.title'));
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
    await waitForText(phone, t('reminders:permissionMissing'));
    await capture(phone, 'home-permission-denied');
    await phone.openTab(t('tabs.diary'));
    await waitForText(phone, t('weight:chart.notEnoughData'));
    await capture(phone, 'weight-one-entry');
    await phone.launch('/medications');
    await waitForText(phone, 'Tirzepatid');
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
};
