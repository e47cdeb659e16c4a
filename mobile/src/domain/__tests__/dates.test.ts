import { addDays, addMonths, countDaysBetween, getMonthEnd, isLocalDate } from '../dates';

test('adds calendar days across a DST change', () => {
  expect(addDays('2027-03-22', 7)).toBe('2027-03-29');
});

test('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-08', '2026-12-27')).toBe(-12);
});

test('adding months takes the last day of a shorter month', () => {
  expect(addMonths('2027-05-31', -3)).toBe('2027-02-28');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test.each(['2027-02-30', '2027-1-8', '08.01.2027', ''])('%j is not a local date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
