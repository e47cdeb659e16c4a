import type { ReactNode } from 'react';
import { Column } from '@/design/components/Layout';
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
  return (
    <Column gap="md">
      <QueryState query={useMedicationSchedules()}>
        {(schedules) => <InjectionStatusCards schedules={schedules} injections={injections} />}
      </QueryState>
      <QueryState query={useSiteUsage()}>{(usage) => <SiteRotationCard usage={usage} />}</QueryState>
      <QueryState query={useDosePeriods({ includesWeightChange: true })}>
        {(periods) => <DoseTimeline periods={periods} />}
      </QueryState>
    </Column>
  );
}
