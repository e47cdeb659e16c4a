import { DAY_MS, isLocalDate, MINUTE_MS, toTimestamp, type LocalDate, type Timestamp } from '../dates';
import { combineDateAndTime } from '../timeZones';
import { parseDecimal } from '../units';
import type { DateOrder } from './csvTypes';

export interface DateCell {
  /** Three numbers in the cell's order; a month name is replaced by its number. */
  parts: string[];
  /** Null when the spelling does not fix the order. */
  dateOrder: DateOrder | null;
  timeText: string;
}

const MONTH_NAMES = [
  ['january', 'januar', 'jänner'],
  ['february', 'februar'],
  ['march', 'märz', 'maerz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember'],
];

const DATE_PATTERNS: [RegExp, DateOrder | null][] = [
  [/^(\d{4})[-./ ](\d{1,2}|[a-zä]{3,9})[-./ ](\d{1,2})(?![\d:])/, 'ymd'],
  [/^(20\d{2})(\d{2})(\d{2})(?!\d)/, 'ymd'],
  [/^(\d{1,2})[-./] ?(\d{1,2})[-./] ?(\d{4}|\d{2})(?![\d:.])/, null],
  [/^(\d{1,2})(?:st|nd|rd|th|\.)?[-/ ]?([a-zä]{3,9})\.?,?[-/ ]?(\d{4}|\d{2})(?![\d:.])/, 'dmy'],
  [/^([a-zä]{3,9})\.?[-/ ](\d{1,2})(?:st|nd|rd|th)?(?:, ?|[-/ ])(\d{4}|\d{2})(?![\d:.])/, 'mdy'],
];
const WEEKDAY_PATTERN = /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]{0,8}\.?,? /;
const TIME_PREFIX_PATTERN = /^(?:t|,? (?:at |um |- )?)/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.](\d{2})(?::\d{2}(?:[.,]\d+)?)?)? ?(uhr|h|[ap]\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?)?$/;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');
const DEFAULT_TIME = '12:00';

function toNumericPart(part: string): string {
  if (/^\d/.test(part)) return part;
  return String(MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(part))) + 1);
}

/** Reads a date that a spreadsheet saved as a day number, with the time as its fraction. */
function parseSerialDate(cell: string): DateCell {
  const dayCount = parseDecimal(cell);
  // The added second keeps a rounded fraction from falling into the minute before.
  const wallClock = toTimestamp(SPREADSHEET_EPOCH_MS + dayCount * DAY_MS + 1000);
  const timeText = Number.isInteger(dayCount) ? '' : wallClock.slice(11, 16);
  return { parts: wallClock.slice(0, 10).split('-'), dateOrder: 'ymd', timeText };
}

export function parseDateCell(cell: string): DateCell | null {
  if (SERIAL_DATE_PATTERN.test(cell)) return parseSerialDate(cell);
  const text = cell.toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_PATTERN, '');
  for (const [pattern, dateOrder] of DATE_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const timeText = text.slice(match[0].length).replace(TIME_PREFIX_PATTERN, '');
    return { parts: match.slice(1).map(toNumericPart), dateOrder, timeText };
  }
  return null;
}

/** Returns null when `parts`, read in `dateOrder`, are no calendar date. */
export function readDateParts(parts: string[], dateOrder: DateOrder): LocalDate | null {
  const getPart = (letter: string): string => parts[dateOrder.indexOf(letter)] ?? '';
  const year = getPart('y').length === 2 ? `20${getPart('y')}` : getPart('y');
  const date = `${year}-${getPart('m').padStart(2, '0')}-${getPart('d').padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

export function isTimeCell(cell: string): boolean {
  return cell.includes(':') && TIME_PATTERN.test(cell.toLowerCase());
}

function convertTo24Hours(hour: number, suffix: string): number {
  if (!/^[ap]/.test(suffix)) return hour;
  return hour > 12 ? NaN : (hour % 12) + (suffix.startsWith('p') ? 12 : 0);
}

/** An empty `timeText` means noon. A time without a UTC offset is local to `timeZone`. Seconds are dropped. */
export function parseTimeOnDate(timeText: string, date: LocalDate, timeZone: string): Timestamp | null {
  const match = TIME_PATTERN.exec(timeText.toLowerCase() || DEFAULT_TIME);
  if (!match) return null;
  const [, hourText, minuteText, suffix = '', utcName, offsetSign, offsetHours = '0', offsetMinutes = '0'] =
    match;
  const hour = convertTo24Hours(Number(hourText), suffix);
  const isBareNumber = minuteText === undefined && suffix === '';
  if (isBareNumber || !(hour < 24) || Number(minuteText) > 59) return null;

  const time = `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
  if (!utcName && !offsetSign) return combineDateAndTime(date, time, timeZone);
  const offsetMs = (Number(offsetHours) * 60 + Number(offsetMinutes)) * MINUTE_MS;
  return toTimestamp(Date.parse(`${date}T${time}:00.000Z`) + (offsetSign === '-' ? offsetMs : -offsetMs));
}
