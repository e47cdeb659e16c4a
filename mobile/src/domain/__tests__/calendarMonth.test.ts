import { listCalendarWeeks } from '../calendarMonth';

test.each([
  { firstWeekday: 1, expectedIndex: 4 },
  { firstWeekday: 0, expectedIndex: 5 },
])(
  'a Friday is in column $expectedIndex when the week starts on day $firstWeekday',
  ({ firstWeekday, expectedIndex }) => {
    expect(listCalendarWeeks('2027-01-01', firstWeekday)[0]?.indexOf('2027-01-01')).toBe(expectedIndex);
  },
);

test('a month of exactly four weeks has no empty row', () => {
  expect(listCalendarWeeks('2027-02-01', 1)).toHaveLength(4);
});
