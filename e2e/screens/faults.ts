import { createDemoAccount } from '../support/accounts';
import { injectDatabaseFault, injectRenderFault } from '../support/faults';
import { expect } from '../support/fixtures';
import type { Phone, Translate } from '../support/phone';
import { waitForText, type Scenarios } from '../support/scenario';

/** Waits for the rows, so that a fault injected afterwards cannot hit their query. */
async function openWeightList(phone: Phone, t: Translate) {
  await phone.openTab(t('tabs.diary'));
  await expect(phone.page.getByTestId('month-list').getByRole('button').first()).toBeVisible();
}

export const faultsScenarios: Scenarios = {
  async 'diary while loading and after errors'({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language, dayCount: 30 }));
    const { page } = phone;
    await openWeightList(phone, t);
    await phone.press(t('newEntry.title'));
    await phone.pressInDialog(t('newEntry.weight.name'));
    await phone.press(t('addNote'));
    await phone.fill(t('note'), t('today'));
    await injectDatabaseFault(phone, 'error');
    await phone.press(t('save'));
    await waitForText(phone, t('saveFailed'));
    await capture(phone, 'weight-form-save-failed');
    await phone.press(t('close'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(phone, 'weight-form-discard');
    await phone.pressInDialog(t('discard.confirm'));

    await phone.openTab(t('diarySections.injections'));
    await waitForText(phone, t('loadError.title'));
    await capture(phone, 'diary-load-error');
    await injectDatabaseFault(phone, 'timeout');
    await phone.press(t('retry'));
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(phone, 'diary-loading');

    await phone.launch();
    await openWeightList(phone, t);
    await injectRenderFault(phone);
    await phone.openTab(t('diarySections.checkIns'));
    await waitForText(phone, t('renderError.title'));
    await capture(phone, 'render-error');
  },
};
