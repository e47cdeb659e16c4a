import { deviceLocalization } from '../localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'tr', regionCode: 'DE', decimalSeparator: ',' }, { languageCode: 'de' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }],
}));

test("converts the phone's locale and calendar", () => {
  expect(deviceLocalization.getDeviceLocale()).toEqual({
    languageCodes: ['tr', 'de'],
    regionCode: 'DE',
    timeZone: 'Europe/Berlin',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});
