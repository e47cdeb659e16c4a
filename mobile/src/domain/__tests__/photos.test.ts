import { parseExifTime } from '../photos';

const NOW = '2027-01-08T08:41:00.000Z';

test('reads an EXIF time in the given time zone', () => {
  expect(parseExifTime('2026:07:12 07:30:15', 'Europe/Berlin', NOW)).toBe('2026-07-12T05:30:00.000Z');
});

test.each([
  null,
  '',
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:00',
  '2026:02:30 10:00:00',
  '2031:01:01 10:00:00',
])('ignores the EXIF time %j', (exifTime) => {
  expect(parseExifTime(exifTime, 'Europe/Berlin', NOW)).toBeNull();
});
