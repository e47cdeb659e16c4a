import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '@/design/components/AppText';
import { IconTile } from '@/design/components/IconTile';
import { Column } from '@/design/components/Layout';
import { useTheme } from '@/design/theme';
import { useCardContentWidth } from '@/design/useCardContentWidth';
import type { DosePeriod, WeightMeasurement } from '@/domain/dosePeriods';
import { toLocalDate } from '@/domain/timeZones';
import { calculateWeightChart } from '@/domain/weightChart';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import { ChartAxes } from './ChartAxes';
import { ChartScrubber } from './ChartScrubber';
import { DoseBands } from './DoseBands';
import { WeightLine } from './WeightLine';

interface Props {
  entries: WeightMeasurement[];
  dosePeriods: DosePeriod[] | undefined;
}

const PLOT_HEIGHT = 176;
const MARGIN = { left: 4, right: 32, bottom: 24 };

export function WeightChart({ entries, dosePeriods }: Props): ReactNode {
  const { t } = useTranslation('weight');
  const { colors } = useTheme();
  const { timeZone, formatDate, formatWeight } = useLocale();
  const { weightUnit: unit } = useProfile();
  const chartWidth = useCardContentWidth();
  const plotSize = { width: chartWidth - MARGIN.left - MARGIN.right, height: PLOT_HEIGHT };
  const geometry = calculateWeightChart({ entries, dosePeriods, unit, timeZone, ...plotSize });
  const first = entries[0];
  const last = entries.at(-1);
  if (!geometry || !first || !last) return <NotEnoughData />;

  const summary = t('chart.summary', {
    entryCount: entries.length,
    firstWeight: formatWeight(first.weightKg, unit),
    firstDate: formatDate(toLocalDate(first.measuredAt, timeZone), 'dayMonthYear'),
    lastWeight: formatWeight(last.weightKg, unit),
    lastDate: formatDate(toLocalDate(last.measuredAt, timeZone), 'dayMonthYear'),
  });
  // One path with round caps draws all dots; a native view for each would be slow.
  const dotPath = geometry.dots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join('');

  return (
    <Column gap="xs">
      <DoseBands bands={geometry.doseBands} laneCount={geometry.laneCount} offsetX={MARGIN.left} />
      <View accessible role="img" aria-label={summary}>
        <Svg width={chartWidth} height={PLOT_HEIGHT + MARGIN.bottom}>
          <G transform={`translate(${MARGIN.left} 0)`}>
            <ChartAxes geometry={geometry} {...plotSize} valueLabelX={plotSize.width + MARGIN.right} />
            <WeightLine geometry={geometry} />
            <Path
              d={dotPath}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeWidth={geometry.hasTrend ? 4 : 8}
              opacity={geometry.hasTrend ? 0.45 : 1}
            />
          </G>
        </Svg>
        <ChartScrubber geometry={geometry} {...plotSize} offsetX={MARGIN.left} />
      </View>
      {geometry.hasTrend && (
        <AppText variant="small" color="secondaryText" align="center">
          {t('chart.legend')}
        </AppText>
      )}
    </Column>
  );
}

function NotEnoughData(): ReactNode {
  const { t } = useTranslation('weight');
  return (
    <Column align="center" gap="sm">
      <IconTile icon={ChartSpline} size={52} />
      <AppText variant="bodyStrong" align="center">
        {t('chart.notEnoughData')}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('chart.notEnoughDataHint')}
      </AppText>
    </Column>
  );
}
