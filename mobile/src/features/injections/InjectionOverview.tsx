import { useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { QueryState } from '@/design/components/QueryState';
import type { InjectionLog } from '@/domain/entities';
import { useDosePeriods } from '@/queries/dosePeriods';
import { useSiteUsage } from '@/queries/injectionLogs';
import { useMedicationSchedules } from '@/queries/medications';
import { DoseTimeline } from './DoseTimeline';
import { InjectionStatusCards } from './InjectionStatusCards';
import { SiteRotationCard } from './SiteRotationCard';

/** The cards above the list of `injections`. */
export function InjectionOverview({ injections }: { injections: InjectionLog[] }): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  return (
    <Column gap="md">
      <QueryState query={useMedicationSchedules()}>
        {(schedules) => <InjectionStatusCards schedules={schedules} injections={injections} />}
      </QueryState>
      <QueryState query={useSiteUsage()}>{(usage) => <SiteRotationCard usage={usage} />}</QueryState>
      <QueryState query={useDosePeriods({ includesWeightChange: true })}>
        {(periods) => <DoseTimeline periods={periods} />}
      </QueryState>
      <ListCard>
        <ListRow
          icon={Pill}
          accent="injection"
          title={t('medications.manage')}
          onPress={() => router.navigate('/medications')}
        />
      </ListCard>
    </Column>
  );
}
