import * as v from 'valibot';
import type { Timestamp } from './dates';
import {
  createRequiredTextSchema,
  createTextSchema,
  entryDateSchema,
  entryTimeSchema,
  idSchema,
  localTimeSchema,
  timestampSchema,
  weightKgSchema,
} from './fieldSchemas';
import { MAX_APPOINTMENT_TIME, MAX_INTERVAL_DAYS, MAX_TEXT_LENGTHS, MIN_INTERVAL_DAYS } from './limits';
import { WEIGHT_UNITS } from './units';

/** The order breaks ties in the site rotation. */
export const INJECTION_SITES = [
  'abdomen_left',
  'abdomen_right',
  'thigh_left',
  'thigh_right',
  'upper_arm_left',
  'upper_arm_right',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const SYMPTOM_CODES = [
  'nausea',
  'vomiting',
  'diarrhoea',
  'constipation',
  'heartburn',
  'fatigue',
  'headache',
  'reduced_appetite',
  'abdominal_pain',
  'injection_site_reaction',
  'other',
] as const;
export type SymptomCode = (typeof SYMPTOM_CODES)[number];

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SCALE_LEVELS = [1, 2, 3, 4, 5] as const;
export type ScaleLevel = (typeof SCALE_LEVELS)[number];

const noteSchema = v.nullable(createTextSchema(MAX_TEXT_LENGTHS.note));

export const profileSchema = v.object({
  displayName: createRequiredTextSchema(MAX_TEXT_LENGTHS.displayName),
  weightUnit: v.picklist(WEIGHT_UNITS),
  startWeightKg: v.nullable(weightKgSchema),
  reminderEnabled: v.boolean(),
  reminderTime: localTimeSchema,
  disclaimerAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
});

export const weightEntrySchema = v.object({
  measuredAt: entryTimeSchema,
  weightKg: weightKgSchema,
  note: noteSchema,
});

export const medicationSchema = v.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTHS.medicationName),
  defaultDose: createTextSchema(MAX_TEXT_LENGTHS.dose),
  intervalDays: v.pipe(v.number(), v.integer(), v.minValue(MIN_INTERVAL_DAYS), v.maxValue(MAX_INTERVAL_DAYS)),
  archived: v.boolean(),
});

export const injectionLogSchema = v.object({
  medicationId: idSchema,
  injectedAt: entryTimeSchema,
  dose: createTextSchema(MAX_TEXT_LENGTHS.dose),
  /** Null only for an imported injection. */
  site: v.nullable(v.picklist(INJECTION_SITES)),
  note: noteSchema,
});

const symptomSchema = v.object({ code: v.picklist(SYMPTOM_CODES), severity: v.picklist(SEVERITIES) });

export const checkInSchema = v.object({
  date: entryDateSchema,
  mood: v.picklist(SCALE_LEVELS, 'selectionRequired'),
  energy: v.picklist(SCALE_LEVELS, 'selectionRequired'),
  symptoms: v.pipe(
    v.array(symptomSchema),
    v.check((symptoms) => new Set(symptoms.map(({ code }) => code)).size === symptoms.length),
  ),
  note: v.nullable(createTextSchema(MAX_TEXT_LENGTHS.checkInNote)),
});

export const questionSchema = v.object({
  text: createRequiredTextSchema(MAX_TEXT_LENGTHS.question),
  status: v.picklist(['open', 'answered']),
  answer: v.nullable(createTextSchema(MAX_TEXT_LENGTHS.answer)),
  createdAt: timestampSchema,
});

export const appointmentSchema = v.object({
  scheduledAt: v.pipe(entryTimeSchema, v.maxValue(MAX_APPOINTMENT_TIME)),
  practiceName: v.nullable(createTextSchema(MAX_TEXT_LENGTHS.practiceName)),
  note: noteSchema,
});

/** The fields that the user enters. Storage state belongs to the database row. */
export const photoSchema = v.object({
  takenAt: entryTimeSchema,
  caption: v.nullable(createTextSchema(MAX_TEXT_LENGTHS.caption)),
});

export type Symptom = v.InferOutput<typeof symptomSchema>;
export type ProfileData = v.InferOutput<typeof profileSchema>;
export type WeightEntryData = v.InferOutput<typeof weightEntrySchema>;
export type MedicationData = v.InferOutput<typeof medicationSchema>;
export type InjectionLogData = v.InferOutput<typeof injectionLogSchema>;
export type CheckInData = v.InferOutput<typeof checkInSchema>;
export type QuestionData = v.InferOutput<typeof questionSchema>;
export type AppointmentData = v.InferOutput<typeof appointmentSchema>;
export type PhotoData = v.InferOutput<typeof photoSchema>;

export type Stored<Data> = Data & { id: string; updatedAt: Timestamp };

export type Profile = Stored<ProfileData>;
export type WeightEntry = Stored<WeightEntryData>;
export type Medication = Stored<MedicationData>;
export type InjectionLog = Stored<InjectionLogData>;
export type CheckIn = Stored<CheckInData>;
export type Question = Stored<QuestionData>;
export type Appointment = Stored<AppointmentData>;
