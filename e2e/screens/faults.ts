import { createDemoAccount } from '../support/accounts';
import { injectDatabaseFault, injectRenderFault } from '../support/faults';
import { expect } from '../support/fixtures';
import type { Scenarios } from '../support/scenario';

export const faultsScenarios: Scenarios = {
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
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(phone, 'weight-loading');

    await phone.launch();
    await phone.openTab(t('tabs.diary'));
    await injectRenderFault(phone);
    await phone.openTab(t('diarySections.checkIns'));
    await expect(page.getByText(t('renderError.title'))).toBeVisible();
    await capture(phone, 'render-error');
  },
};
