import { test as base, expect, type BrowserContext } from '@playwright/test';
import { createI18n } from '@/i18n/createI18n';
import { selectLanguage, type Language } from '@/i18n/languages';
import { API_URL } from './environment';
import { createPhone, type Phone, type Translate } from './phone';

export interface Fixtures {
  language: Language;
  t: Translate;
  /** Opens a phone with storage of its own. With an account it signs in and shows Home; otherwise call `launch`. */
  openPhone: (account?: { email: string }) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  language: ({ locale }, provide) => provide(selectLanguage([locale?.slice(0, 2) ?? 'en'])),
  t: ({ language }, provide) => provide(createI18n(language).t),

  async openPhone({ browser, t }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.addInitScript((apiUrl) => {
        if (location.protocol === 'http:') localStorage.setItem('apiUrl', apiUrl);
      }, API_URL);
      const phone = await createPhone(context, t);
      if (account) await phone.signIn(account.email);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
