import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import type { WeightMeasurement } from '@/domain/dosePeriods';
import { calculateWeightChart } from '@/domain/weightChart';
import { useLocale } from '@/providers/LocaleProvider';
import { WeightLine } from '../weight/WeightLine';

const HEIGHT = 62;
const MARGIN = 2;

export function WeightSparkline({
  entries,
  width,
}: {
  entries: WeightMeasurement[];
  width: number;
}): ReactNode {
  const { timeZone } = useLocale();
  const geometry = calculateWeightChart({
    entries,
    unit: 'kg',
    timeZone,
    width: width - 2 * MARGIN,
    height: HEIGHT,
  });
  if (!geometry) return null;
  return (
    <Svg width={width} height={HEIGHT}>
      <G transform={`translate(${MARGIN} 0)`}>
        <WeightLine geometry={geometry} />
      </G>
    </Svg>
  );
}
