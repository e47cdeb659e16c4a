import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../limits';
import { convertToKg, parseDecimal } from '../units';

export type MassUnit = 'kg' | 'lb' | 'g' | 'st';

// "Pfund" is left out: in German it means 500 g, and in translated apps a pound.
const UNIT_NAMES: [MassUnit, string[]][] = [
  ['kg', ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'kilogramm']],
  ['lb', ['lb', 'lbs', 'pound', 'pounds']],
  ['g', ['g', 'gram', 'grams', 'gramm']],
  ['st', ['st', 'stone', 'stones']],
];
const GRAMS_PER_KG = 1000;
const POUNDS_PER_STONE = 14;

const WEIGHT_PATTERN = /^([\d.,' ]*(?:e\+?\d+)?)([a-z]*)$/i;
const STONES_AND_POUNDS_PATTERN = /^(\d+) ?st(?:ones?)? ?([\d.,]+) ?(?:lbs?|pounds?)?$/i;
const THOUSANDS_SEPARATOR_PATTERN = /^(\d{2,3})[.,' ](?=\d{3}\b)/;
const UNIT_COMMENT_PATTERN = /(?:\b(?:units?|einheit(?:en)?|in)\W{1,4}|[([])([a-z]+)/gi;

export function parseUnitName(name: string): MassUnit | undefined {
  const lowerCaseName = name.toLowerCase();
  return UNIT_NAMES.find(([, names]) => names.includes(lowerCaseName))?.[0];
}

/** Returns undefined when `names` has no unit or several. */
export function findOnlyUnit(names: (string | undefined)[]): MassUnit | undefined {
  const units = new Set([...new Set(names)].flatMap((name) => parseUnitName(name ?? '') ?? []));
  return units.size === 1 ? [...units][0] : undefined;
}

/** Reads "Units: kg", "in kg" or "(kg)" from the text above the header. */
export function findCommentUnit(comment: string): MassUnit | undefined {
  return findOnlyUnit([...comment.matchAll(UNIT_COMMENT_PATTERN)].map((match) => match[1]));
}

/** Returns the unit on which all cells that name one agree. */
export function findCommonCellUnit(cells: string[]): MassUnit | undefined {
  return findOnlyUnit(cells.map((cell) => WEIGHT_PATTERN.exec(cell)?.[2]));
}

export function isNumberWithoutUnit(cell: string): boolean {
  return !Number.isNaN(parseDecimal(cell));
}

function parseAmountAsKg(text: string, unit: MassUnit): number {
  const [mantissa = '', exponent] = text.split(/e/i);
  const digits = unit === 'g' && !exponent ? mantissa.replace(THOUSANDS_SEPARATOR_PATTERN, '$1') : mantissa;
  const amount = parseDecimal(digits) * 10 ** Number(exponent ?? 0);
  if (unit === 'g') return convertToKg(amount / GRAMS_PER_KG, 'kg');
  return unit === 'st' ? convertToKg(amount * POUNDS_PER_STONE, 'lb') : convertToKg(amount, unit);
}

function parseCellAsKg(cell: string, columnUnit: MassUnit | undefined): number {
  const [, stones, pounds] = STONES_AND_POUNDS_PATTERN.exec(cell) ?? [];
  if (pounds) return convertToKg(Number(stones) * POUNDS_PER_STONE + parseDecimal(pounds), 'lb');

  const [, amount = '', unitName] = WEIGHT_PATTERN.exec(cell) ?? [];
  const unit = unitName ? parseUnitName(unitName) : columnUnit;
  return unit ? parseAmountAsKg(amount, unit) : NaN;
}

/** Returns kilograms. A unit in the cell takes precedence over `columnUnit`. */
export function parseWeightCell(
  cell: string,
  columnUnit: MassUnit | undefined,
): number | 'invalidWeight' | 'weightOutOfRange' {
  const weightKg = parseCellAsKg(cell, columnUnit);
  if (Number.isNaN(weightKg)) return 'invalidWeight';
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG ? weightKg : 'weightOutOfRange';
}
