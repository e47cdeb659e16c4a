import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, `init` completes synchronously.
  void instance.init({
    lng: language,
    resources: { de, en },
    defaultNS: 'common',
    // React Native renders text literally, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
