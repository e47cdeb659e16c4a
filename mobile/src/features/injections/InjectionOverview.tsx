import { useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/design/components/Card';
import { CardHeading } from '@/design/components/CardHeading';
import { Column } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { QueryState } from '@/design/components/QueryState';
import { suggestSite } from '@/domain/siteRotation';
import { useDosePeriods } from '@/queries/dosePeriods';
import { useSiteUsage } from '@/queries/injectionLogs';
import { useMedicationSchedules } from '@/queries/medications';
import { BodyDiagram } from './BodyDiagram';
import { DoseTimeline } from './DoseTimeline';
import { InjectionStatusCards } from './InjectionStatusCards';

export function InjectionOverview(): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  return (
    <Column gap="md">
      <QueryState query={useMedicationSchedules()}>
        {(schedules) => <InjectionStatusCards schedules={schedules} />}
      </QueryState>
      <QueryState query={useSiteUsage()}>
        {(usage) => (
          <Card>
            <CardHeading
              title={t('diagram.title')}
              caption={t('diagram.suggestedSite', { site: t(`sites.${suggestSite(usage)}`) })}
            />
            <BodyDiagram usage={usage} />
          </Card>
        )}
      </QueryState>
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
