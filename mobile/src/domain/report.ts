import { addDays, addMonths, type DateRange, type LocalDate } from './dates';
import { listDosePeriods, type DosePeriod, type WeightMeasurement } from './dosePeriods';
import type {
  CheckIn,
  InjectionLog,
  Medication,
  PhotoData,
  Profile,
  Question,
  WeightEntry,
} from './entities';
import { toLocalDate, toTimestampRange } from './timeZones';
import type { WeightUnit } from './units';

export const REPORT_SECTIONS = ['weight', 'injections', 'checkIns', 'questions', 'notes', 'photos'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];
export const DEFAULT_REPORT_SECTIONS: ReportSection[] = ['weight', 'injections', 'checkIns', 'questions'];
export const MAX_REPORT_PHOTO_COUNT = 24;

export const RANGE_PRESETS = ['sinceAppointment', 'last30Days', 'last3Months', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export interface RangeAnchors {
  today: LocalDate;
  lastAppointmentDate: LocalDate | null;
  firstEntryDate: LocalDate | null;
}

/** Without a past appointment, `sinceAppointment` equals `all`. */
export function getPresetRange(preset: RangePreset, anchors: RangeAnchors): DateRange {
  const { today, lastAppointmentDate, firstEntryDate } = anchors;
  const diaryStartDate = firstEntryDate !== null && firstEntryDate < today ? firstEntryDate : today;
  const startDates = {
    sinceAppointment: lastAppointmentDate ?? diaryStartDate,
    last30Days: addDays(today, -29),
    last3Months: addMonths(today, -3),
    all: diaryStartDate,
  };
  return { startDate: startDates[preset], endDate: today };
}

export interface ReportRequest {
  range: DateRange;
  sections: ReportSection[];
  today: LocalDate;
  timeZone: string;
}

/** Lists are oldest first. A history holds every entry up to the end of the range. */
export interface ReportSource {
  profile: Profile;
  medications: Medication[];
  injectionHistory: InjectionLog[];
  weightHistory: WeightEntry[];
  checkIns: CheckIn[];
  openQuestions: Question[];
  nextAppointmentDate: LocalDate | null;
}

export type ReportPhoto = PhotoData & { dataUri: string };

export interface ReportWeight {
  entries: WeightEntry[];
  /** `measuredAt` is null for the profile's start weight. */
  start: { weightKg: number; measuredAt: string | null } | null;
  latest: WeightMeasurement | null;
}

export interface CurrentMedication {
  medication: Medication;
  latestPeriod: DosePeriod | undefined;
}

export interface ReportInjections {
  entries: (InjectionLog & { medicationName: string })[];
  /** The periods that overlap the range, each with its figures for the whole period. */
  dosePeriods: DosePeriod[];
  currentMedications: CurrentMedication[];
  /** Includes injections before the range. */
  historyDates: LocalDate[];
}

/** A section that is switched off is null, and so is every note, so that no page can print them. */
export interface Report {
  displayName: string;
  unit: WeightUnit;
  range: DateRange;
  today: LocalDate;
  nextAppointmentDate: LocalDate | null;
  weight: ReportWeight | null;
  injections: ReportInjections | null;
  checkIns: CheckIn[] | null;
  questions: string[] | null;
  photos: ReportPhoto[] | null;
}

function applyNoteSetting<Entry extends { note: string | null }>(
  entries: Entry[],
  request: ReportRequest,
): Entry[] {
  return request.sections.includes('notes') ? entries : entries.map((entry) => ({ ...entry, note: null }));
}

function summarizeWeight({ profile, weightHistory }: ReportSource, request: ReportRequest): ReportWeight {
  const { start } = toTimestampRange(request.range, request.timeZone);
  const history = applyNoteSetting(weightHistory, request);
  return {
    entries: history.filter(({ measuredAt }) => measuredAt >= start),
    start:
      profile.startWeightKg === null
        ? (history[0] ?? null)
        : { weightKg: profile.startWeightKg, measuredAt: null },
    latest: history.at(-1) ?? null,
  };
}

function summarizeInjections(source: ReportSource, request: ReportRequest): ReportInjections {
  const { medications, injectionHistory: injections, weightHistory: weights } = source;
  const { range, today, timeZone } = request;
  const { start } = toTimestampRange(range, timeZone);
  const periods = listDosePeriods({ medications, injections, weights, today: range.endDate, timeZone });
  const namesById = new Map(medications.map(({ id, name }) => [id, name]));

  // `archived` describes today. For an earlier range, the injections show what was in use at its end.
  const isCurrent = ({ medication, latestPeriod }: CurrentMedication): boolean =>
    range.endDate < today ? latestPeriod?.endDate === range.endDate : !medication.archived;

  return {
    entries: applyNoteSetting(injections, request)
      .filter(({ injectedAt }) => injectedAt >= start)
      .map((injection) => ({ ...injection, medicationName: namesById.get(injection.medicationId) ?? '' })),
    dosePeriods: periods.filter(({ endDate }) => endDate >= range.startDate),
    currentMedications: medications
      .map((medication) => ({
        medication,
        latestPeriod: periods.findLast(({ medicationId }) => medicationId === medication.id),
      }))
      .filter(isCurrent),
    historyDates: injections.map(({ injectedAt }) => toLocalDate(injectedAt, timeZone)),
  };
}

export function createReport(
  source: ReportSource,
  request: ReportRequest,
  photos: ReportPhoto[] = [],
): Report {
  const includes = (section: ReportSection): boolean => request.sections.includes(section);
  return {
    displayName: source.profile.displayName,
    unit: source.profile.weightUnit,
    range: request.range,
    today: request.today,
    nextAppointmentDate: source.nextAppointmentDate,
    weight: includes('weight') ? summarizeWeight(source, request) : null,
    injections: includes('injections') ? summarizeInjections(source, request) : null,
    checkIns: includes('checkIns') ? applyNoteSetting(source.checkIns, request) : null,
    questions: includes('questions') ? source.openQuestions.map(({ text }) => text) : null,
    photos: includes('photos')
      ? photos.map((photo) => ({ ...photo, caption: includes('notes') ? photo.caption : null }))
      : null,
  };
}
