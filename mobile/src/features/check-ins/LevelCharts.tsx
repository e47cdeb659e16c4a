import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { ChartLabel } from '@/design/components/ChartLabel';
import { Column } from '@/design/components/Layout';
import { useTheme } from '@/design/theme';
import { useCardContentWidth } from '@/design/useCardContentWidth';
import { getDayOfMonth, listDates, type DateRange, type LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import { useLocale } from '@/providers/LocaleProvider';

interface Props {
  month: DateRange;
  checkIns: CheckIn[];
  injectionDates: LocalDate[];
}

const MIN_CHECK_IN_COUNT = 2;
const PLOT = { top: 6, bottom: 70, left: 20, rightMargin: 6 };
const CHART_HEIGHT = 92;
const LEVEL_TICKS = [1, 3, 5];
const DAY_TICKS = [1, 8, 15, 22, 28];

export function LevelCharts(props: Props): ReactNode {
  const { t } = useTranslation('checkIns');
  const { formatDate } = useLocale();
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">
          {t('levelChart.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDate(props.month.startDate, 'monthYear')}
        </AppText>
      </Column>
      {props.checkIns.length < MIN_CHECK_IN_COUNT ? (
        <AppText color="secondaryText">{t('levelChart.notEnoughData')}</AppText>
      ) : (
        <>
          <LevelChart {...props} scale="mood" />
          <LevelChart {...props} scale="energy" />
        </>
      )}
    </Card>
  );
}

function LevelChart({
  month,
  checkIns,
  injectionDates,
  scale,
}: Props & { scale: 'mood' | 'energy' }): ReactNode {
  const { t } = useTranslation('checkIns');
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const dates = listDates(month);
  const scaleX = scaleLinear([1, dates.length], [PLOT.left, width - PLOT.rightMargin]);
  const scaleY = scaleLinear([1, 5], [PLOT.bottom, PLOT.top]);
  const getX = (date: LocalDate): number => scaleX(getDayOfMonth(date));
  const levelsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn[scale]]));
  // The line breaks at a day without a check-in.
  const drawLine = line(getX, (date) => scaleY(levelsByDate.get(date) ?? 0))
    .defined((date) => levelsByDate.has(date))
    .curve(curveMonotoneX);
  const dotPath = checkIns.map((checkIn) => `M${getX(checkIn.date)} ${scaleY(checkIn[scale])}h0.01`).join('');
  const [min, max] = extent(levelsByDate.values());

  return (
    <Column
      accessible
      role="img"
      aria-label={t('levelChart.summary', { scale: t(scale), checkInCount: checkIns.length, min, max })}
      gap="xs"
    >
      <AppText variant="captionStrong">{t(scale)}</AppText>
      <Svg width={width} height={CHART_HEIGHT}>
        {LEVEL_TICKS.map((level) => (
          <Fragment key={level}>
            <Line x1={PLOT.left} x2={width} y1={scaleY(level)} y2={scaleY(level)} stroke={colors.divider} />
            <ChartLabel x={5} y={scaleY(level) + 4}>
              {level}
            </ChartLabel>
          </Fragment>
        ))}
        {DAY_TICKS.map((day) => (
          <ChartLabel key={day} x={scaleX(day)} y={CHART_HEIGHT - 4}>
            {day}
          </ChartLabel>
        ))}
        {dates
          .filter((date) => injectionDates.includes(date))
          .map((date) => (
            <Line
              key={date}
              x1={getX(date)}
              x2={getX(date)}
              y1={PLOT.top}
              y2={PLOT.bottom}
              stroke={colors.injection}
              strokeDasharray="2 4"
            />
          ))}
        <Path d={drawLine(dates) ?? ''} fill="none" stroke={colors.checkIn} strokeWidth={2} />
        <Path d={dotPath} stroke={colors.checkIn} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </Column>
  );
}
