import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRequiredContext } from '@/design/useRequiredContext';
import { MINUTE_MS, type LocalDate } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters, type FormatSettings, type Formatters } from '@/i18n/formatters';
import { selectLanguage } from '@/i18n/languages';
import type { DeviceLocale } from '@/services/platform/localization';
import { usePreferences } from './PreferencesProvider';
import { useServices, type Services } from './services';

type DeviceState = DeviceLocale & { today: LocalDate };
export type Locale = DeviceState & FormatSettings & Formatters;

const LocaleContext = createContext<Locale | null>(null);

function readDeviceState({ localization, clock }: Services): DeviceState {
  const deviceLocale = localization.getDeviceLocale();
  return { ...deviceLocale, today: toLocalDate(clock.now(), deviceLocale.timeZone) };
}

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { preferences } = usePreferences();
  const [deviceState, setDeviceState] = useState(() => readDeviceState(services));

  useEffect(() => {
    const refreshState = (): void =>
      setDeviceState((state) => replaceEqualDeep(state, readDeviceState(services)));
    // The interval notices midnight and a new time zone while the app stays open.
    const timer = setInterval(refreshState, MINUTE_MS);
    const removeListener = services.appLifecycle.addListener('foreground', refreshState);
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }, [services]);

  const language =
    preferences.language === 'system' ? selectLanguage(deviceState.languageCodes) : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const settings = { ...deviceState, language };

  return (
    <LocaleContext value={{ ...settings, ...createFormatters(settings) }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

/** Returns the language, the time zone, today's date and the formatters. */
export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
