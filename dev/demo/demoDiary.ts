import { range } from 'd3-array';
import { v5 as createUuidV5 } from 'uuid';
import { createCheckInId } from '@/domain/checkInId';
import { addDays, listDates, MINUTE_MS, toTimestamp, type Timestamp } from '@/domain/dates';
import type {
  Appointment,
  AppointmentData,
  CheckIn,
  InjectionLog,
  Medication,
  Profile,
  Question,
  QuestionData,
  Stored,
  WeightEntry,
} from '@/domain/entities';
import { combineDateAndTime, getDayStart, toLocalDate } from '@/domain/timeZones';
import type { Language } from '@/i18n/languages';
import {
  generateCheckIns,
  generateInjections,
  generateWeights,
  INTERVAL_DAYS,
  START_WEIGHT_KG,
  type DemoContext,
} from './demoEntries';
import { DEMO_TEXTS } from './demoTexts';
import { createRandom } from './random';

export interface DemoDiaryOptions {
  userId: string;
  /** The diary's end. Only the next appointment is later. */
  now: Timestamp;
  timeZone?: string;
  dayCount?: number;
  seed?: number;
  language?: Language;
  /** One weight and one check-in on every day. */
  hasDailyEntries?: boolean;
}

/** Lists are oldest first. */
export interface DemoDiary {
  profile: Profile;
  medications: Medication[];
  weightEntries: WeightEntry[];
  injectionLogs: InjectionLog[];
  checkIns: CheckIn[];
  questions: Question[];
  appointments: Appointment[];
}

const SIX_MONTHS_DAY_COUNT = 181;
const DAYS_UNTIL_NEXT_APPOINTMENT = 12;
const APPOINTMENT_INTERVAL_DAYS = 91;

function generateQuestions({ now, texts }: DemoContext): QuestionData[] {
  const questions = [
    ...texts.answeredQuestions.map((question) => ({ ...question, status: 'answered' as const })),
    ...texts.openQuestions.map((text) => ({ text, answer: null, status: 'open' as const })),
  ];
  return questions.map((question, index) => ({
    ...question,
    createdAt: toTimestamp(Date.parse(now) - (questions.length - index) * MINUTE_MS),
  }));
}

function generateAppointments({ dates, today, timeZone, texts }: DemoContext): AppointmentData[] {
  return range(DAYS_UNTIL_NEXT_APPOINTMENT, -dates.length, -APPOINTMENT_INTERVAL_DAYS)
    .reverse()
    .map((dayOffset) => ({
      scheduledAt: combineDateAndTime(addDays(today, dayOffset), '10:15', timeZone),
      practiceName: texts.practiceName,
      note: dayOffset > 0 ? texts.appointmentNote : null,
    }));
}

/** Equal options give an equal diary, including its IDs. */
export function generateDemoDiary({
  userId,
  now,
  timeZone = 'Europe/Berlin',
  dayCount = SIX_MONTHS_DAY_COUNT,
  seed = 1,
  language = 'en',
  hasDailyEntries = false,
}: DemoDiaryOptions): DemoDiary {
  const today = toLocalDate(now, timeZone);
  const startDate = addDays(today, 1 - dayCount);
  const dates = listDates({ startDate, endDate: today });
  const texts = DEMO_TEXTS[language];
  const context = { dates, today, now, timeZone, hasDailyEntries, texts, random: createRandom(seed) };

  function assignIds<Data>(entityName: string, rows: Data[]): Stored<Data>[] {
    return rows.map((row, index) => ({
      ...row,
      id: createUuidV5(`${entityName} ${index}`, userId),
      updatedAt: now,
    }));
  }

  const createdAt = getDayStart(startDate, timeZone);
  const medicationId = createUuidV5('medication', userId);
  const injections = generateInjections(medicationId, context);
  const injectionDates = injections.map(({ injectedAt }) => toLocalDate(injectedAt, timeZone));
  return {
    profile: {
      id: userId,
      displayName: 'Anna',
      weightUnit: 'kg',
      startWeightKg: START_WEIGHT_KG,
      reminderEnabled: true,
      reminderTime: '19:00',
      disclaimerAcceptedAt: createdAt,
      createdAt,
      updatedAt: now,
    },
    medications: [
      {
        id: medicationId,
        name: texts.medicationName,
        defaultDose: injections.at(-1)?.dose ?? '',
        intervalDays: INTERVAL_DAYS,
        archived: false,
        updatedAt: now,
      },
    ],
    weightEntries: assignIds('weight', generateWeights(context)),
    injectionLogs: assignIds('injection', injections),
    checkIns: generateCheckIns(injectionDates, context).map((checkIn) => ({
      ...checkIn,
      id: createCheckInId(userId, checkIn.date),
      updatedAt: now,
    })),
    questions: assignIds('question', generateQuestions(context)),
    appointments: assignIds('appointment', generateAppointments(context)),
  };
}
