import {
  calculateDisplayChange,
  calculatePercentChange,
  convertToKg,
  parseDecimal,
  roundToDecimals,
  toDisplayWeight,
} from '../units';

test('every one-decimal lb value is displayed unchanged after storing', () => {
  const values = Array.from({ length: 8378 }, (_, index) => (441 + index) / 10);

  expect(values.map((value) => toDisplayWeight(convertToKg(value, 'lb'), 'lb'))).toEqual(values);
});

test.each(['87,4', '87.4', ' 87.40 '])('parses %j as 87.4', (text) => {
  expect(parseDecimal(text)).toBe(87.4);
});

test.each(['', 'abc', '1e2', '-87', '87,4,1', '0x50'])('does not parse %j', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

test('rounds a gain and a loss to the same magnitude', () => {
  expect([roundToDecimals(1.15, 1), roundToDecimals(-1.15, 1)]).toEqual([1.2, -1.2]);
});

test('a change is the difference of the displayed weights', () => {
  expect(calculateDisplayChange(90.04, 90.06, 'kg')).toBe(0.1);
});

test('a percent change is relative to the start and has one decimal', () => {
  expect(calculatePercentChange(104.2, 92.4)).toBe(-11.3);
});
