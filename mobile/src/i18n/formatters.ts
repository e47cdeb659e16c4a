import type { LocalDate, LocalTime, Timestamp } from '@/domain/dates';
import { toLocalTime } from '@/domain/timeZones';
import { calculateDisplayChange, toDisplayWeight, type WeightUnit } from '@/domain/units';
import type { Language } from './languages';

export interface FormatSettings {
  language: Language;
  regionCode: string | null;
  timeZone: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** The app's language with the phone's region, such as `en-DE`. */
  languageTag: string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatTime: (timestamp: Timestamp) => string;
  formatLocalTime: (time: LocalTime) => string;
  formatDecimal: (value: number, decimalCount?: number) => string;
  formatSignedDecimal: (value: number) => string;
  formatSignedPercent: (percent: number) => string;
  formatWeight: (weightKg: number, unit: WeightUnit) => string;
  formatWeightChange: (startKg: number, endKg: number, unit: WeightUnit) => string;
}

const NO_BREAK_SPACE = '\u00A0';

// Hermes on iOS ignores Intl's `signDisplay`.
function getSign(value: number): string {
  if (value === 0) return '±';
  return value < 0 ? '−' : '+';
}

export function createFormatters(settings: FormatSettings): Formatters {
  const { language, regionCode, timeZone, decimalSeparator, uses24HourClock } = settings;
  const languageTag = regionCode ? `${language}-${regionCode}` : language;
  const formats = new Map<string, Intl.DateTimeFormat>();

  // Values are already local, so they are formatted as UTC.
  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format = formats.get(name) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formats.set(name, format);
    return format;
  }

  function formatLocalTime(time: LocalTime): string {
    if (uses24HourClock) return time;
    // With `hour12: true`, Hermes on iOS prints noon as 0:00 in a region that prefers 24 hours.
    const format = getFormat('time', { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
    return format.format(Date.parse(`2000-01-01T${time}:00.000Z`));
  }

  function formatDecimal(value: number, decimalCount = 1): string {
    return value.toFixed(decimalCount).replace('.', decimalSeparator);
  }

  function formatSignedDecimal(value: number): string {
    return getSign(value) + formatDecimal(Math.abs(value));
  }

  return {
    languageTag,
    formatDate: (date, style) => getFormat(style, DATE_STYLES[style]).format(Date.parse(date)),
    formatTime: (timestamp) => formatLocalTime(toLocalTime(timestamp, timeZone)),
    formatLocalTime,
    formatDecimal,
    formatSignedDecimal,
    formatSignedPercent: (percent) =>
      `${formatSignedDecimal(percent)}${language === 'de' ? NO_BREAK_SPACE : ''}%`,
    formatWeight: (weightKg, unit) => formatDecimal(toDisplayWeight(weightKg, unit)) + NO_BREAK_SPACE + unit,
    formatWeightChange: (startKg, endKg, unit) =>
      formatSignedDecimal(calculateDisplayChange(startKg, endKg, unit)) + NO_BREAK_SPACE + unit,
  };
}
