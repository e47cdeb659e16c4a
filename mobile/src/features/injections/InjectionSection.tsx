import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { QueryState } from '@/design/components/QueryState';
import { TabScrollView } from '@/design/components/TabScrollView';
import { useInjectionList } from '@/queries/injectionLogs';
import { EntryRow } from '../diary/EntryRow';
import { MonthList } from '../diary/MonthList';
import { InjectionOverview } from './InjectionOverview';
import { useDeleteInjection } from './useDeleteInjection';

export function InjectionSection(): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  const listQuery = useInjectionList();
  const deleteInjection = useDeleteInjection();

  if (listQuery.data?.length === 0) return <InjectionEmptyState />;
  return (
    <QueryState query={listQuery}>
      {(injections) => (
        <MonthList
          entries={injections}
          getTimestamp={(injection) => injection.injectedAt}
          header={<InjectionOverview injections={injections} />}
          onEndReached={() => void listQuery.fetchNextPage({ cancelRefetch: false })}
          renderEntry={(injection) => (
            <EntryRow
              timestamp={injection.injectedAt}
              details={[injection.site && t(`sites.${injection.site}`), injection.note]}
              value={injection.dose}
              valueCaption={injection.medicationName}
              onPress={() => router.navigate(`/injections/${injection.id}`)}
              onDelete={() => void deleteInjection(injection)}
            />
          )}
        />
      )}
    </QueryState>
  );
}

function InjectionEmptyState(): ReactNode {
  const { t } = useTranslation(['injections', 'common']);
  const router = useRouter();
  return (
    <TabScrollView>
      <EmptyState
        icon={Syringe}
        accent="injection"
        title={t('common:noEntries')}
        message={t('empty.message')}
      >
        <Button label={t('empty.action')} icon={Plus} onPress={() => router.navigate('/injections/new')} />
        <Button
          label={t('medications.manage')}
          variant="text"
          onPress={() => router.navigate('/medications')}
        />
        <Button label={t('empty.import')} variant="text" onPress={() => router.navigate('/import')} />
      </EmptyState>
    </TabScrollView>
  );
}
