import Papa from 'papaparse';
import type { Timestamp } from '@/domain/dates';
import { SYMPTOM_CODES } from '@/domain/entities';
import type { DiaryRecords } from '@/domain/exportFormat';
import { toLocalDate, toLocalTime } from '@/domain/timeZones';
import { toDisplayWeight } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';

/** Spreadsheets take their separators from the system's region, so each language gets its own files. */
const CSV_DIALECTS = {
  de: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};
/** Excel reads UTF-8 only after a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Returns the text of each CSV file by its path. Weights are in the profile's unit, times are local. */
export function createCsvFiles(
  records: DiaryRecords,
  language: Language,
  timeZone: string,
): Record<string, string> {
  const t = createI18n(language).getFixedT(null, ['export', 'common', 'report', 'checkIns', 'injections']);
  const { delimiter, decimalSeparator } = CSV_DIALECTS[language];
  const unit = records.profile[0]?.weightUnit ?? 'kg';
  const medicationNames = new Map(records.medication.map(({ id, name }) => [id, name]));
  const timeTitles = [t('common:date'), t('common:time')];
  const getTimeCells = (time: Timestamp): string[] => [
    toLocalDate(time, timeZone),
    toLocalTime(time, timeZone),
  ];

  const weightRows = [
    [...timeTitles, `${t('report:sections.weight')} (${unit})`, t('common:note')],
    ...records.weight_entry.map(({ measuredAt, weightKg, note }) => [
      ...getTimeCells(measuredAt),
      toDisplayWeight(weightKg, unit).toFixed(1).replace('.', decimalSeparator),
      note,
    ]),
  ];
  const injectionRows = [
    [
      ...timeTitles,
      t('report:pdf.columns.medication'),
      t('report:pdf.columns.dose'),
      t('report:pdf.columns.site'),
      t('common:note'),
    ],
    ...records.injection_log.map(({ injectedAt, medicationId, dose, site, note }) => [
      ...getTimeCells(injectedAt),
      medicationNames.get(medicationId),
      dose,
      site && t(`injections:sites.${site}`),
      note,
    ]),
  ];
  const symptomTitles = SYMPTOM_CODES.map((code) => t(`checkIns:symptoms.${code}`));
  const checkInRows = [
    [
      t('common:date'),
      t('report:pdf.columns.mood'),
      t('report:pdf.columns.energy'),
      ...symptomTitles,
      t('common:note'),
    ],
    ...records.check_in.map(({ date, mood, energy, symptoms, note }) => {
      const severities = SYMPTOM_CODES.map(
        (code) => symptoms.find((symptom) => symptom.code === code)?.severity,
      );
      return [
        date,
        mood,
        energy,
        ...severities.map((severity) => severity && t(`checkIns:severities.${severity}`)),
        note,
      ];
    }),
  ];

  const formatCsv = (rows: unknown[][]): string =>
    BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
  return {
    [`csv/${language}/${t('csvFileNames.weights')}`]: formatCsv(weightRows),
    [`csv/${language}/${t('csvFileNames.injections')}`]: formatCsv(injectionRows),
    [`csv/${language}/${t('csvFileNames.checkIns')}`]: formatCsv(checkInRows),
  };
}
