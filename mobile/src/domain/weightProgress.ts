import { addDays, addMonths, type LocalDate } from './dates';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './limits';
import { roundToDecimals, toDisplayWeight, type WeightUnit } from './units';

export const CHART_PERIODS = ['4W', '3M', '6M', '1Y', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const MONTH_COUNTS = { '3M': 3, '6M': 6, '1Y': 12 };
const TYPING_CHECK_THRESHOLD_KG = 5;

export function getPeriodStartDate(period: Exclude<ChartPeriod, 'all'>, today: LocalDate): LocalDate {
  return period === '4W' ? addDays(today, -28) : addMonths(today, -MONTH_COUNTS[period]);
}

export function needsTypingCheck(previousKg: number, weightKg: number): boolean {
  return roundToDecimals(Math.abs(weightKg - previousKg), 2) > TYPING_CHECK_THRESHOLD_KG;
}

export function getWeightRange(unit: WeightUnit): { min: number; max: number } {
  return { min: toDisplayWeight(MIN_WEIGHT_KG, unit), max: toDisplayWeight(MAX_WEIGHT_KG, unit) };
}
