import { createFormatters } from '../formatters';

const german = createFormatters({
  language: 'de',
  regionCode: 'DE',
  timeZone: 'Europe/Berlin',
  decimalSeparator: ',',
  uses24HourClock: true,
});
const american = createFormatters({
  language: 'en',
  regionCode: 'US',
  timeZone: 'America/New_York',
  decimalSeparator: '.',
  uses24HourClock: false,
});

test.each([
  [92.4, '+2,4'],
  [89.7, '−0,3'],
  [90.01, '±0,0'],
])('formats the change from 90 to %d kg with its sign', (endKg, expected) => {
  expect(german.formatWeightChange(90, endKg, 'kg')).toBe(`${expected}\u00A0kg`);
});

test('orders a date as the region does', () => {
  expect([german, american].map(({ formatDate }) => formatDate('2027-01-08', 'numeric'))).toEqual([
    '08.01.2027',
    '01/08/2027',
  ]);
});

test("formats a time in the phone's time zone and clock style", () => {
  expect(american.formatTime('2027-01-08T19:05:00.000Z')).toMatch(/^2:05\sPM$/);
});
