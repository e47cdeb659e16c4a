import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { SYMPTOM_CODES, type Severity } from '@/domain/entities';
import type { DiaryRecords } from '@/domain/exportFormat';
import { memoize } from '@/domain/memoize';
import { toLocalDate, toLocalTime } from '@/domain/timeZones';
import { toDisplayWeight } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';

const NAMESPACES = ['export', 'common', 'report', 'checkIns', 'injections'] as const;
/** Spreadsheets take their separators from the system's region, so each language gets its own files. */
const CSV_DIALECTS = {
  de: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};
/** Excel reads UTF-8 only after a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

interface TableSettings {
  t: TFunction<typeof NAMESPACES>;
  timeZone: string;
  decimalSeparator: string;
}

/** The first row is the header. */
type Table = unknown[][];

function createWeightTable(records: DiaryRecords, { t, timeZone, decimalSeparator }: TableSettings): Table {
  const unit = records.profile[0]?.weightUnit ?? 'kg';
  return [
    [t('common:date'), t('common:time'), `${t('report:sections.weight')} (${unit})`, t('common:note')],
    ...records.weight_entry.map(({ measuredAt, weightKg, note }) => [
      toLocalDate(measuredAt, timeZone),
      toLocalTime(measuredAt, timeZone),
      toDisplayWeight(weightKg, unit).toFixed(1).replace('.', decimalSeparator),
      note,
    ]),
  ];
}

function createInjectionTable(records: DiaryRecords, { t, timeZone }: TableSettings): Table {
  const medicationNames = new Map(records.medication.map(({ id, name }) => [id, name]));
  const titles = (['medication', 'dose', 'site'] as const).map((name) => t(`report:pdf.columns.${name}`));
  return [
    [t('common:date'), t('common:time'), ...titles, t('common:note')],
    ...records.injection_log.map(({ injectedAt, medicationId, dose, site, note }) => [
      toLocalDate(injectedAt, timeZone),
      toLocalTime(injectedAt, timeZone),
      medicationNames.get(medicationId),
      dose,
      site && t(`injections:sites.${site}`),
      note,
    ]),
  ];
}

function createCheckInTable(records: DiaryRecords, { t }: TableSettings): Table {
  const scaleTitles = [t('report:pdf.columns.mood'), t('report:pdf.columns.energy')];
  const symptomTitles = SYMPTOM_CODES.map((code) => t(`checkIns:symptoms.${code}`));
  const formatSeverity = memoize((severity: Severity) => t(`checkIns:severities.${severity}`));
  return [
    [t('common:date'), ...scaleTitles, ...symptomTitles, t('common:note')],
    ...records.check_in.map(({ date, mood, energy, symptoms, note }) => {
      const severitiesByCode = new Map(
        symptoms.map(({ code, severity }) => [code, formatSeverity(severity)]),
      );
      return [date, mood, energy, ...SYMPTOM_CODES.map((code) => severitiesByCode.get(code)), note];
    }),
  ];
}

/** Returns the text of each CSV file by its path. Weights are in the profile's unit, times are local. */
export function createCsvFiles(
  records: DiaryRecords,
  language: Language,
  timeZone: string,
): Record<string, string> {
  const t = createI18n(language).getFixedT(null, NAMESPACES);
  const { delimiter, decimalSeparator } = CSV_DIALECTS[language];
  const settings = { t, timeZone, decimalSeparator };
  const formatCsv = (table: Table): string =>
    BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN });
  return {
    [`csv/${language}/${t('csvFileNames.weights')}`]: formatCsv(createWeightTable(records, settings)),
    [`csv/${language}/${t('csvFileNames.injections')}`]: formatCsv(createInjectionTable(records, settings)),
    [`csv/${language}/${t('csvFileNames.checkIns')}`]: formatCsv(createCheckInTable(records, settings)),
  };
}
