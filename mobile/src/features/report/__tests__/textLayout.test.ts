import { wrapText } from '../pdf/textLayout';

test.each([
  ['between words', 'one two three', ['one two', 'three']],
  ['inside a word that is longer than a line', 'WWWWWW', ['WWWW', 'WW']],
  ['at line breaks', 'a\n\nb', ['a', 'b']],
  ['between emoji and not inside one', '😀😀😀😀', ['😀😀😀', '😀']],
])('wraps text %s', (_, text, expectedLines) => {
  expect(wrapText(text, 45, { size: 10 })).toEqual(expectedLines);
});
