import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { createDemoAccount, createTestAccount } from '../support/accounts';
import { createCsvFile, downloadZip, pickFiles } from '../support/documents';
import { waitForText, type Scenarios } from '../support/scenario';

function createHistoryFile(userId: string) {
  const { weightEntries, injectionLogs } = generateDemoDiary({ userId, now: new Date().toISOString() });
  const lines = [
    'Date,Weight,Medication,BMI,Steps',
    '2026-02-04,8.72',
    ...weightEntries.map(({ measuredAt, weightKg }) => `${measuredAt},${weightKg}`),
    ...injectionLogs.map(({ injectedAt, dose }) => `${injectedAt},,Wegovy ${dose}`),
  ];
  return createCsvFile('history.csv', lines.join('\n'));
}

export const importScenarios: Scenarios = {
  async 'import of a CSV file'({ openPhone, t, capture }) {
    const account = await createTestAccount();
    const phone = await openPhone(account);
    async function captureStep(text: string, screenName: string) {
      await waitForText(phone, text);
      await capture(phone, screenName);
    }

    await phone.launch('/import');
    await captureStep(t('import:introduction.title'), 'import');

    await pickFiles(phone, t('import:csv.title'), createCsvFile('weeks.csv', 'Week,Weight\n1,87'));
    await captureStep(t('import:fileError'), 'import-error');
    await phone.press(t('import:chooseAnother'));

    await pickFiles(phone, t('import:csv.title'), createCsvFile('scale.csv', 'Date,kg\n04/02/2026,87'));
    await captureStep(t('import:questions.dateMessage'), 'import-date-order');
    await phone.press(t('back'));

    await pickFiles(phone, t('import:csv.title'), createHistoryFile(account.userId));
    await captureStep(t('import:questions.unitTitle'), 'import-unit');
    await phone.press(t('import:questions.units.kg'));
    await captureStep('history.csv', 'import-preview');
    await phone.press(/\d/);
    await captureStep(t('import:result.message'), 'import-result');
  },

  async 'restore of an export'({ openPhone, t, capture }) {
    const phone = await openPhone(await createDemoAccount());
    await phone.launch('/export');
    const zipFile = await downloadZip(phone, t('export:create'));
    await phone.launch('/import');

    await pickFiles(phone, t('import:restore.title'), zipFile);
    await waitForText(phone, t('import:restore.mergeHint'));
    await capture(phone, 'import-restore');
  },
};
