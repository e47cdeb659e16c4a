import { bisectRight, range } from 'd3-array';
import {
  addDays,
  MINUTE_MS,
  toTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@/domain/dates';
import {
  INJECTION_SITES,
  SCALE_LEVELS,
  type CheckInData,
  type InjectionLogData,
  type ScaleLevel,
  type Severity,
  type Symptom,
  type SymptomCode,
  type WeightEntryData,
} from '@/domain/entities';
import { countDaysSinceInjection } from '@/domain/symptomStatistics';
import { combineDateAndTime } from '@/domain/timeZones';
import { roundToDecimals } from '@/domain/units';
import type { DemoTexts } from './demoTexts';
import type { Random } from './random';

export interface DemoContext {
  /** Every day of the diary, oldest first. The last one is today. */
  dates: LocalDate[];
  today: LocalDate;
  now: Timestamp;
  timeZone: string;
  hasDailyEntries: boolean;
  texts: DemoTexts;
  random: Random;
}

export const START_WEIGHT_KG = 104.2;
export const INTERVAL_DAYS = 7;
const TOTAL_LOSS_KG = 19;
const DOSE_START_WEEKS = [0, 4, 8, 16, 30];
const DAYS_SINCE_LAST_INJECTION = 5;

/** The probability of each symptom on the injection day and on each day after it. */
const SYMPTOM_PROBABILITIES: [SymptomCode, number[]][] = [
  ['nausea', [0.15, 0.7, 0.45, 0.15, 0.03]],
  ['constipation', [0, 0, 0.08, 0.15, 0.1]],
  ['fatigue', [0.05, 0.4, 0.25, 0.05]],
  ['reduced_appetite', [0.25, 0.65, 0.6, 0.45, 0.2, 0.1, 0.05]],
];

function createTimeAfter(date: LocalDate, earliestTime: LocalTime, context: DemoContext): Timestamp {
  const earliestMs = Date.parse(combineDateAndTime(date, earliestTime, context.timeZone));
  const epochMs = earliestMs + context.random.nextInteger(0, 90) * MINUTE_MS;
  return toTimestamp(Math.min(epochMs, Date.parse(context.now)));
}

/** Nine days of every 150 have no weights or check-ins. */
function isGapDay(dayIndex: number): boolean {
  return dayIndex % 150 >= 62 && dayIndex % 150 < 71;
}

/** An S-shaped loss that levels off during the second year, with a yearly oscillation. */
function calculateBaseWeightKg(dayIndex: number): number {
  const lossKg = TOTAL_LOSS_KG * (1 - Math.exp(-((dayIndex / 184) ** 1.4)));
  return START_WEIGHT_KG - lossKg - 0.6 * Math.sin((2 * Math.PI * dayIndex) / 365);
}

export function generateWeights(context: DemoContext): WeightEntryData[] {
  const { dates, today, hasDailyEntries, texts, random } = context;
  return dates.flatMap((date, dayIndex) => {
    const isRequired = hasDailyEntries || dayIndex === 0 || date === today;
    if (!isRequired && (isGapDay(dayIndex) || !random.nextBoolean(0.42))) return [];
    const noiseKg = dayIndex === 0 ? 0 : random.nextFloat(-0.55, 0.55);
    return {
      measuredAt: createTimeAfter(date, '06:40', context),
      weightKg: roundToDecimals(calculateBaseWeightKg(dayIndex) + noiseKg, 1),
      note: random.pickOptional(texts.weightNotes, 0.1),
    };
  });
}

export function generateInjections(medicationId: string, context: DemoContext): InjectionLogData[] {
  const { dates, today, texts, random } = context;
  const injectionCount = Math.ceil((dates.length - DAYS_SINCE_LAST_INJECTION) / INTERVAL_DAYS);
  return range(injectionCount).map((weekIndex) => {
    const remainingCount = injectionCount - 1 - weekIndex;
    const isLate = weekIndex > 0 && remainingCount > 0 && random.nextBoolean(0.08);
    const dueDate = addDays(today, -DAYS_SINCE_LAST_INJECTION - remainingCount * INTERVAL_DAYS);
    return {
      medicationId,
      injectedAt: createTimeAfter(addDays(dueDate, isLate ? 2 : 0), '19:00', context),
      dose: texts.doses[bisectRight(DOSE_START_WEEKS, weekIndex) - 1] ?? '',
      site: INJECTION_SITES[weekIndex % INJECTION_SITES.length] ?? null,
      note: random.pickOptional(texts.injectionNotes, 0.15),
    };
  });
}

function pickSeverity(random: Random): Severity {
  if (random.nextBoolean(0.7)) return 'mild';
  return random.nextBoolean(0.9) ? 'moderate' : 'severe';
}

function pickLevel(symptoms: Symptom[], random: Random): ScaleLevel {
  const penalty = symptoms.filter(({ code }) => code !== 'reduced_appetite').length;
  return SCALE_LEVELS[random.nextInteger(2, 4) - Math.min(penalty, 1)] ?? 3;
}

/** Without daily entries, today has no check-in yet. */
export function generateCheckIns(injectionDates: LocalDate[], context: DemoContext): CheckInData[] {
  const { dates, today, hasDailyEntries, texts, random } = context;
  return dates.flatMap((date, dayIndex) => {
    if (!hasDailyEntries && (date === today || isGapDay(dayIndex) || !random.nextBoolean(0.78))) return [];
    const dayOffset = countDaysSinceInjection(date, injectionDates) ?? Infinity;
    const symptoms = SYMPTOM_PROBABILITIES.filter(([, probabilities]) =>
      random.nextBoolean(probabilities[dayOffset] ?? 0),
    ).map(([code]) => ({ code, severity: pickSeverity(random) }));
    return {
      date,
      mood: pickLevel(symptoms, random),
      energy: pickLevel(symptoms, random),
      symptoms,
      note: random.pickOptional(texts.checkInNotes, 0.12),
    };
  });
}
