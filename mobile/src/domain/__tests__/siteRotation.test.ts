import { INJECTION_SITES } from '../entities';
import { findLastUsedSite, suggestSite } from '../siteRotation';

const EARLIER = '2026-12-01T08:00:00.000Z';
const LATER = '2027-01-01T08:00:00.000Z';

test('suggests the first site of an empty diary', () => {
  expect(suggestSite({})).toBe('abdomen_left');
});

test('suggests the first unused site before any used one', () => {
  expect(suggestSite({ abdomen_left: EARLIER, thigh_left: LATER })).toBe('abdomen_right');
});

test('suggests the least recently used site once all are used', () => {
  const usage = Object.fromEntries(INJECTION_SITES.map((site) => [site, LATER]));

  expect(suggestSite({ ...usage, thigh_right: EARLIER })).toBe('thigh_right');
});

test('finds the most recently used site', () => {
  expect(findLastUsedSite({ abdomen_right: EARLIER, thigh_left: LATER })).toBe('thigh_left');
});

test('an empty diary has no last site', () => {
  expect(findLastUsedSite({})).toBeUndefined();
});
