import type { InjectionLogData, WeightEntryData } from '../entities';
import type { WeightUnit } from '../units';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The user's answers. Each applies only where the file does not say. */
export interface CsvOptions {
  unit?: WeightUnit;
  dateOrder?: DateOrder;
  medicationName?: string;
}

export type CsvError =
  | { code: 'fileTooLarge' | 'notUtf8' | 'emptyFile' | 'tooManyRows' | 'noDateColumn' | 'noValueColumn' }
  | { code: 'duplicateColumn' | 'severalPeople'; columnName: string }
  | { code: 'malformedQuotes'; lineNumber: number };

export type SkipReason =
  | 'extraCells'
  | 'invalidDate'
  | 'invalidTime'
  | 'dateOutOfRange'
  | 'invalidWeight'
  | 'weightOutOfRange'
  | 'missingMedication'
  | 'unclearTakenStatus'
  | 'textTooLong'
  | 'otherTable';

export interface SkippedLine {
  /** 1-based. */
  lineNumber: number;
  reason: SkipReason;
  text: string;
}

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

export type ImportedInjection = Omit<InjectionLogData, 'medicationId'> & { medicationName: string };

/** A date of the file that can be read in several ways. */
export interface DateAmbiguity {
  text: string;
  readings: { dateOrder: DateOrder; date: string }[];
}

/** Entries are oldest first. */
export interface CsvContent {
  weights: WeightEntryData[];
  injections: ImportedInjection[];
  skippedLines: SkippedLine[];
  /** Entries that the file lists more than once. */
  repeatedCount: number;
  ignoredColumnNames: string[];
  /** The file has doses but no medication column, so its injections need `CsvOptions.medicationName`. */
  lacksMedicationColumn: boolean;
}

export type CsvResult =
  | { status: 'failed'; error: CsvError }
  | { status: 'incomplete'; isUnitMissing: boolean; dateAmbiguity: DateAmbiguity | null }
  | { status: 'parsed'; content: CsvContent };
