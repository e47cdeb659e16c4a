import type { DateOrder } from './csvTypes';
import { splitWords } from './splitWords';
import { findOnlyUnit, parseUnitName, type MassUnit } from './weightCells';

/**
 * The names of each column as `toColumnKey` spells them, the preferred one first. Only a whole name matches,
 * so that "weight trend" or "Zielgewicht" is never the weight.
 */
const COLUMN_KEYS = {
  date: `date datum datetime dateandtime datumuhrzeit datumunduhrzeit datumzeit timestamp zeitstempel measuredat
    measurementdate messdatum wiegedatum injectiondate shotdate injektionsdatum timeofmeasurement zeitdermessung
    messzeitpunkt messzeit zeitpunkt day tag time zeit`,
  time: 'time uhrzeit zeit timeofday messzeit zeitpunkt zeitraum',
  injectionTime: 'shottime injectiontime injektionszeit',
  weight: `weight gewicht bodyweight koerpergewicht recordedweight measuredweight scaleweight actualweight
    currentweight aktuellesgewicht istgewicht bodymass recorded`,
  unit: 'weightunit gewichtseinheit unit units einheit',
  medication: `medication medicationname medikament medicine drug praeparat arzneimittel wirkstoff shot jab injection
    injektion spritze`,
  person: `user username member familymember familymembers person profile benutzer benutzername nutzer
    familienmitglied familienmitglieder profil name`,
  dose: 'dose dosis dosage dosierung',
  site: 'site injectionsite shotsite stelle einstichstelle injektionsstelle spritzstelle koerperstelle',
  taken: 'taken injected genommen gespritzt',
  injectionNote: 'shotnotes shotnote jabnotes injectionnotes injectionnote',
  note: 'note notes notiz notizen comment comments kommentar kommentare bemerkung bemerkungen anmerkung remarks log',
};

export type ColumnRole = keyof typeof COLUMN_KEYS;
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

const MAX_COLUMN_NAME_LENGTH = 80;
const FORMAT_WORD_PATTERN = /^(in|pfund|mg|ml|dd|tt|mm|yy|yyyy|jj|jjjj|hh|ss|optional)$/;

/** Drops case, punctuation, units and format hints: "Datum (TT.MM.JJJJ)" becomes "datum". */
export function toColumnKey(name: string): string {
  if (name.length > MAX_COLUMN_NAME_LENGTH) return '';
  return splitWords(name)
    .filter((word) => !parseUnitName(word) && !FORMAT_WORD_PATTERN.test(word))
    .join('');
}

export function findColumnUnit(name: string): MassUnit | undefined {
  return findOnlyUnit(splitWords(name));
}

export function findColumnDateOrder(name: string): DateOrder | undefined {
  if (/(yy|jj)\Wmm\W(dd|tt)/i.test(name)) return 'ymd';
  if (/(dd|tt)\Wmm/i.test(name)) return 'dmy';
  return /mm\W(dd|tt)/i.test(name) ? 'mdy' : undefined;
}

export function findColumns(names: string[]): ColumnIndexes {
  const keys = names.map(toColumnKey);
  const indexes: ColumnIndexes = {};
  for (const role of Object.keys(COLUMN_KEYS) as ColumnRole[]) {
    indexes[role] = COLUMN_KEYS[role]
      .split(/\s+/)
      .map((key) => keys.indexOf(key))
      .find((index) => index >= 0 && !Object.values(indexes).includes(index));
  }
  const bareUnitIndex = names.findIndex((name) => /^(kg|lbs?)$/i.test(name));
  if (bareUnitIndex >= 0) indexes.weight ??= bareUnitIndex;
  return indexes;
}

/** Returns the name of an imported column that occurs twice. The same weight in two units is no duplicate. */
export function findDuplicateColumn(names: string[], indexes: ColumnIndexes): string | undefined {
  const keys = names.map((name) => `${toColumnKey(name)} ${findColumnUnit(name) ?? ''}`);
  const importedIndexes = Object.values(indexes);
  return names.find(
    (_, index) => importedIndexes.includes(index) && keys.includes(keys[index] ?? '', index + 1),
  );
}
