import { Fragment, type ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { ChartLabel } from '@/design/components/ChartLabel';
import { useTheme } from '@/design/theme';
import type { LocalDate } from '@/domain/dates';
import type { DateGranularity } from '@/domain/dateTicks';
import type { WeightChartGeometry } from '@/domain/weightChart';
import type { DateStyle } from '@/i18n/formatters';
import { useLocale } from '@/providers/LocaleProvider';

interface Props {
  geometry: WeightChartGeometry;
  width: number;
  height: number;
  valueLabelX: number;
}

/** A centred label closer than this to the left edge would be cut off. */
const MIN_DATE_LABEL_X = 14;

function selectTickStyle(date: LocalDate, granularity: DateGranularity): DateStyle {
  if (granularity === 'day') return 'shortDayMonth';
  return date.endsWith('-01-01') ? 'year' : 'shortMonth';
}

export function ChartAxes({ geometry, width, height, valueLabelX }: Props): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useLocale();
  return (
    <>
      {geometry.valueTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x2={width} y1={y} y2={y} stroke={colors.divider} />
          <ChartLabel x={valueLabelX} y={Math.max(y + 4, 9)} textAnchor="end">
            {value}
          </ChartLabel>
        </Fragment>
      ))}
      {geometry.doseBands
        .filter(({ x }) => x > 0)
        .map(({ x }, index) => (
          <Line
            key={index}
            x1={x}
            x2={x}
            y2={height}
            stroke={colors.injection}
            strokeDasharray="2 4"
            opacity={0.35}
          />
        ))}
      {geometry.dateTicks
        .filter(({ x }) => x >= MIN_DATE_LABEL_X)
        .map(({ date, x }) => (
          <ChartLabel key={date} x={x} y={height + 19}>
            {formatDate(date, selectTickStyle(date, geometry.dateGranularity))}
          </ChartLabel>
        ))}
    </>
  );
}
