import type { DeviceLocale, Localization } from '@/services/platform/localization';

export interface FakeLocalization extends Localization {
  updateDeviceLocale: (changes: Partial<DeviceLocale>) => void;
}

export function createFakeLocalization(): FakeLocalization {
  let deviceLocale: DeviceLocale = {
    languageCodes: ['en'],
    regionCode: 'GB',
    timeZone: 'Europe/Berlin',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  return {
    getDeviceLocale: () => deviceLocale,
    updateDeviceLocale(changes) {
      deviceLocale = { ...deviceLocale, ...changes };
    },
  };
}
