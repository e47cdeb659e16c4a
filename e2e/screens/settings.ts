import { createDemoAccount } from '../support/accounts';
import { expect } from '../support/fixtures';
import { waitForText, type Scenarios } from '../support/scenario';

export const settingsScenarios: Scenarios = {
  async settings({ openPhone, t, language, capture }) {
    const phone = await openPhone(await createDemoAccount({ language, dayCount: 30 }));
    await phone.press(t('home:settings'));
    await waitForText(phone, t('settings:profile.summary'));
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
    await waitForText(phone, t('entryMissing.title'));
    await capture(phone, 'entry-missing');
    await phone.launch('/unknown');
    await capture(phone, 'not-found');
  },
};
