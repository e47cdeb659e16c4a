import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Column, Row } from '@/design/components/Layout';
import { QueryState } from '@/design/components/QueryState';
import type { WeightMeasurement } from '@/domain/dosePeriods';
import { toLocalDate } from '@/domain/timeZones';
import type { ChartPeriod } from '@/domain/weightProgress';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useDosePeriods } from '@/queries/dosePeriods';
import { useWriteLocalValue } from '@/queries/localValues';
import { useProfile } from '@/queries/profile';
import { storedChartPeriod, usePeriodWeights } from '@/queries/weightEntries';
import { PeriodPicker } from './PeriodPicker';
import { WeightChart } from './WeightChart';
import { WeightFigure } from './WeightFigure';

interface Props {
  initialPeriod: ChartPeriod;
  latestEntry: WeightMeasurement | undefined;
}

export function WeightChartCard({ initialPeriod, latestEntry }: Props): ReactNode {
  const [period, setPeriod] = useState(initialPeriod);
  const { mutate: storePeriod } = useWriteLocalValue(storedChartPeriod);
  const weightsQuery = usePeriodWeights(period);
  // The only period whose size grows with the diary is read before it is selected.
  usePeriodWeights(useIsFocused() ? 'all' : period);
  const { data: dosePeriods } = useDosePeriods({ includesWeightChange: false });

  function selectPeriod(nextPeriod: ChartPeriod): void {
    setPeriod(nextPeriod);
    storePeriod(nextPeriod);
  }

  return (
    <Card gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        {latestEntry && <WeightFigure weightKg={latestEntry.weightKg} />}
        <PeriodChange entries={weightsQuery.data ?? []} />
      </Row>
      <Column justify="center" style={styles.chartArea}>
        <QueryState query={weightsQuery}>
          {(entries) => <WeightChart entries={entries} dosePeriods={dosePeriods} />}
        </QueryState>
      </Column>
      <PeriodPicker value={period} onChange={selectPeriod} />
    </Card>
  );
}

function PeriodChange({ entries }: { entries: WeightMeasurement[] }): ReactNode {
  const { t } = useTranslation('weight');
  const locale = useLocale();
  const { weightUnit } = useProfile();
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last || first === last) return null;
  // The first entry's date, because the entries may cover only a part of the period.
  const date = formatRecentDate(toLocalDate(first.measuredAt, locale.timeZone), 'shortDayMonth', locale);
  return (
    <Column align="flex-end">
      <AppText variant="bodyStrong">
        {locale.formatWeightChange(first.weightKg, last.weightKg, weightUnit)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('since', { date })}
      </AppText>
    </Column>
  );
}

// Reserves the chart's height, so that the period buttons stay under the finger.
const styles = StyleSheet.create({ chartArea: { minHeight: 248 } });
