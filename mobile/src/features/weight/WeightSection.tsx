import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { LoadingState } from '@/design/components/LoadingState';
import { QueryState } from '@/design/components/QueryState';
import { TabScrollView } from '@/design/components/TabScrollView';
import { calculateDisplayChange } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { useDosePeriods } from '@/queries/dosePeriods';
import { useLocalValue } from '@/queries/localValues';
import { useProfile } from '@/queries/profile';
import { storedChartPeriod, usePeriodWeights, useWeightList } from '@/queries/weightEntries';
import { EntryRow } from '../diary/EntryRow';
import { MonthList } from '../diary/MonthList';
import { useDeleteWeightEntry } from './useDeleteWeightEntry';
import { WeightChartCard } from './WeightChartCard';

export function WeightSection(): ReactNode {
  const router = useRouter();
  const { formatWeight, formatSignedDecimal } = useLocale();
  const { weightUnit } = useProfile();
  const listQuery = useWeightList();
  const periodQuery = useLocalValue(storedChartPeriod);
  const chartQueries = [
    usePeriodWeights(periodQuery.data ?? storedChartPeriod.defaultValue),
    useDosePeriods({ includesWeightChange: false }),
  ];
  const deleteWeightEntry = useDeleteWeightEntry();

  if (listQuery.data?.length === 0) return <WeightEmptyState />;
  // The chart's data loads first, so that the chart is in the list's first frame and does not wait for the rows.
  if ([periodQuery, ...chartQueries].some((query) => query.isPending)) return <LoadingState />;
  return (
    <QueryState query={listQuery}>
      {(entries) => (
        <MonthList
          entries={entries}
          getTimestamp={(entry) => entry.measuredAt}
          header={
            <QueryState query={periodQuery}>
              {(period) => <WeightChartCard initialPeriod={period} latestEntry={entries[0]} />}
            </QueryState>
          }
          onEndReached={() => void listQuery.fetchNextPage({ cancelRefetch: false })}
          renderEntry={(entry) => (
            <EntryRow
              timestamp={entry.measuredAt}
              details={[entry.note]}
              value={formatWeight(entry.weightKg, weightUnit)}
              valueCaption={
                entry.previousKg === null
                  ? null
                  : formatSignedDecimal(calculateDisplayChange(entry.previousKg, entry.weightKg, weightUnit))
              }
              onPress={() => router.navigate(`/weight/${entry.id}`)}
              onDelete={() => void deleteWeightEntry(entry)}
            />
          )}
        />
      )}
    </QueryState>
  );
}

function WeightEmptyState(): ReactNode {
  const { t } = useTranslation(['weight', 'common']);
  const router = useRouter();
  return (
    <TabScrollView>
      <EmptyState icon={Weight} title={t('common:noEntries')} message={t('empty.message')}>
        <Button label={t('empty.action')} icon={Plus} onPress={() => router.navigate('/weight/new')} />
        <Button label={t('empty.import')} variant="text" onPress={() => router.navigate('/import')} />
      </EmptyState>
    </TabScrollView>
  );
}
