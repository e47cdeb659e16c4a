import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  timeZone: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}

export interface Localization {
  getDeviceLocale: () => DeviceLocale;
}

const MONDAY = 1;

export const deviceLocalization: Localization = {
  getDeviceLocale() {
    const locales = getLocales();
    const [{ regionCode, decimalSeparator }] = locales;
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode,
      timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      decimalSeparator: decimalSeparator ?? '.',
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    };
  },
};
