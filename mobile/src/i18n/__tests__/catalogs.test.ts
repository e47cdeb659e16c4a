import { de } from '../de';
import { en } from '../en';

function listMessages(catalog: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(catalog).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(catalog: object) {
  return Object.fromEntries(
    listMessages(catalog).map(([key, message]) => [key, new Set(message.match(/{{.+?}}/g))]),
  );
}

const RATING_WORDS =
  /normal|danger|harmless|healthy|overweight|obes|alarming|worrying|\bBMI\b|gefährlich|harmlos|bedenklich|\b(un)?gesund(e[mnrs]?)?\b|übergewicht|adipös|besorgnis/i;

test.each([
  ['English', en],
  ['German', de],
])('the %s catalog contains no rating word', (_language, catalog) => {
  expect(listMessages(catalog).filter(([, message]) => RATING_WORDS.test(message))).toEqual([]);
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test('the German catalog never addresses the user formally', () => {
  const formalAddress = /[a-zäöüß,] (Sie|Ihnen|Ihre?[mnrs]?)\b/;

  expect(listMessages(de).filter(([, message]) => formalAddress.test(message))).toEqual([]);
});
