import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '@/design/theme';
import type { WeightChartGeometry } from '@/domain/weightChart';

export function WeightLine({ geometry }: { geometry: WeightChartGeometry }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path d={geometry.areaPath} fill={colors.primary} opacity={0.09} />
      <G fill="none" stroke={colors.primary} strokeLinecap="round">
        <Path d={geometry.linePath} strokeWidth={2.5} />
        {geometry.gapPath !== '' && <Path d={geometry.gapPath} strokeWidth={1.5} strokeDasharray="2 5" />}
      </G>
    </>
  );
}
