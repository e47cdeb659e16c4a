import * as fc from 'fast-check';
import { combineDateAndTime, toLocalDate, toLocalTime, toTimestampRange } from '../timeZones';

const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
];

test('agrees with Intl on the local date and time of any instant', async () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2037-01-01'), noInvalidDate: true });
  await fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
      const timestamp = instant.toISOString();

      const wallClock = `${toLocalDate(timestamp, timeZone)} ${toLocalTime(timestamp, timeZone)}`;

      expect(wallClock).toBe(instant.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('moves a time that DST skips forward', () => {
  expect(combineDateAndTime('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

test('resolves a time that DST repeats to its first occurrence', () => {
  expect(combineDateAndTime('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
});

test('a timestamp range covers the whole last day', () => {
  expect(toTimestampRange({ startDate: '2027-03-28', endDate: '2027-03-28' }, 'Europe/Berlin')).toEqual({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});
