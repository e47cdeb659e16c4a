import { extent } from 'd3-array';
import { scaleLinear, scalePoint } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeading } from '@/design/components/CardHeading';
import { ChartLabel } from '@/design/components/ChartLabel';
import { Column } from '@/design/components/Layout';
import { useTheme } from '@/design/theme';
import { useCardContentWidth } from '@/design/useCardContentWidth';
import { DAYS_PER_WEEK } from '@/domain/calendarMonth';
import { getDayOfMonth, listDates, type DateRange, type LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import { useLocale } from '@/providers/LocaleProvider';
import { InjectionLegend } from './InjectionLegend';

interface Props {
  month: DateRange;
  checkIns: CheckIn[];
  injectionDates: LocalDate[];
}

const MIN_CHECK_IN_COUNT = 2;
const PLOT = { top: 6, bottom: 62, left: 16 };
const INJECTION_MARKER_Y = 73;
const CHART_HEIGHT = 94;
const LEVEL_TICKS = [1, 3, 5];
const BAR_WIDTH_RATIO = 0.55;

export function LevelCharts(props: Props): ReactNode {
  const { t } = useTranslation('checkIns');
  const { formatDate } = useLocale();
  return (
    <Card>
      <CardHeading title={t('levelChart.title')} caption={formatDate(props.month.startDate, 'monthYear')} />
      {props.checkIns.length < MIN_CHECK_IN_COUNT ? (
        <AppText color="secondaryText">{t('levelChart.notEnoughData')}</AppText>
      ) : (
        <>
          <LevelChart {...props} scale="mood" />
          <LevelChart {...props} scale="energy" />
          <InjectionLegend />
        </>
      )}
    </Card>
  );
}

/** One bar per check-in, so a day without one stays empty. Dots below mark injection days. */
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
  const scaleX = scalePoint(dates, [PLOT.left, width]).padding(0.8);
  const scaleY = scaleLinear([0, 5], [PLOT.bottom, PLOT.top]);
  const getX = (date: LocalDate): number => scaleX(date) ?? 0;
  const barPath = checkIns
    .map((checkIn) => `M${getX(checkIn.date)} ${PLOT.bottom}V${scaleY(checkIn[scale])}`)
    .join('');
  const [min, max] = extent(checkIns, (checkIn) => checkIn[scale]);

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
        {dates
          .filter((_, index) => index % DAYS_PER_WEEK === 0)
          .map((date) => (
            <ChartLabel key={date} x={getX(date)} y={CHART_HEIGHT - 2}>
              {getDayOfMonth(date)}
            </ChartLabel>
          ))}
        {dates
          .filter((date) => injectionDates.includes(date))
          .map((date) => (
            <Circle key={date} cx={getX(date)} cy={INJECTION_MARKER_Y} r={3} fill={colors.injection} />
          ))}
        <Path
          d={barPath}
          stroke={colors.checkIn}
          strokeWidth={scaleX.step() * BAR_WIDTH_RATIO}
          strokeLinecap="round"
        />
      </Svg>
    </Column>
  );
}
