import type { InjectionSite } from '../entities';
import { splitWords } from './splitWords';

const REGION_PATTERNS = [
  ['abdomen', /^(abdomen|stomach|belly|tummy|(unter|ober)?bauch(decke)?)$/],
  ['thigh', /^(thigh|leg|(ober)?schenkel|bein)$/],
  ['upper_arm', /^(arm|oberarm)$/],
] as const;
const SIDE_PATTERNS = [
  ['left', /^(left|l|li|links|linke[rsn]?)$/],
  ['right', /^(right|r|re|rechts|rechte[rsn]?)$/],
] as const;

const TAKEN_PATTERN = /^(yes|y|ja|j|true|wahr|1|x|✓|✔|ok|done|taken|genommen|gespritzt)$/i;
const NOT_TAKEN_PATTERN =
  /^(no|n|nein|false|falsch|0|skipped|missed|planned|ausgelassen|vergessen|geplant|pause)$/i;
const TRAILING_DOSE_PATTERN =
  /(?:^|\s)\(?(\d{0,5}[.,]?\d{1,5} ?(?:mg|mcg|µg|ml|iu|ie|units?|clicks?|klicks?))\)?$/i;

function findOnlyMatch<Value>(
  words: string[],
  patterns: readonly (readonly [Value, RegExp])[],
): Value | undefined {
  const matches = patterns.filter(([, pattern]) => words.some((word) => pattern.test(word)));
  return matches.length === 1 ? matches[0]?.[0] : undefined;
}

/** Returns null unless `cell` names exactly one body region and one side. */
export function parseSiteCell(cell: string): InjectionSite | null {
  const words = splitWords(cell);
  const region = findOnlyMatch(words, REGION_PATTERNS);
  const side = findOnlyMatch(words, SIDE_PATTERNS);
  return region && side ? `${region}_${side}` : null;
}

/** Returns null when `cell` is neither a yes nor a no. */
export function parseTakenCell(cell: string): boolean | null {
  if (TAKEN_PATTERN.test(cell)) return true;
  return NOT_TAKEN_PATTERN.test(cell) ? false : null;
}

/** Splits "Semaglutide 0.25 mg". A tick or a bare number is no medication name. */
export function parseMedicationCell(cell: string): { name: string; dose: string } {
  const match = TRAILING_DOSE_PATTERN.exec(cell);
  const name = cell.slice(0, match?.index).trim();
  const isName = parseTakenCell(name) === null && !/^[\d.,]+$/.test(name);
  return { name: isName ? name : '', dose: match?.[1] ?? '' };
}

/** Names that differ only in case, spacing, a final full stop or a trademark sign get the same key. */
export function toMedicationKey(name: string): string {
  return name
    .replace(/[\s®™]|\.$/g, '')
    .normalize('NFKC')
    .toLowerCase();
}
