import type { WeightUnit } from '@/domain/units';
import { getWeightRange } from '@/domain/weightProgress';
import { useLocale } from '@/providers/LocaleProvider';

/** Returns the placeholder values of the out-of-range message. */
export function useWeightRangeValues(unit: WeightUnit): Record<string, string> {
  const { formatDecimal } = useLocale();
  const { min, max } = getWeightRange(unit);
  const decimalCount = unit === 'kg' ? 0 : 1;
  return { min: formatDecimal(min, decimalCount), max: formatDecimal(max, decimalCount), unit };
}
