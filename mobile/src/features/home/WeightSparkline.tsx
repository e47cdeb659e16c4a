import type { ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '@/design/theme';
import type { WeightMeasurement } from '@/domain/dosePeriods';
import { calculateWeightChart } from '@/domain/weightChart';
import { useLocale } from '@/providers/LocaleProvider';
import { WeightLine } from '../weight/WeightLine';

const HEIGHT = 62;
const MARGIN = 5;

export function WeightSparkline({
  entries,
  width,
}: {
  entries: WeightMeasurement[];
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  const { timeZone } = useLocale();
  const geometry = calculateWeightChart({
    entries,
    unit: 'kg',
    timeZone,
    width: width - 2 * MARGIN,
    height: HEIGHT,
  });
  if (!geometry) return null;
  const lastPoint = geometry.findNearestPoint(width);
  return (
    <Svg width={width} height={HEIGHT}>
      <G transform={`translate(${MARGIN} 0)`}>
        <WeightLine geometry={geometry} />
        {lastPoint && (
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={4}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        )}
      </G>
    </Svg>
  );
}
