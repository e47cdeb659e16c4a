import type { ReactNode } from 'react';
import { Card } from '@/design/components/Card';
import { ErrorState } from '@/design/components/ErrorState';
import { Column } from '@/design/components/Layout';
import { LoadingState } from '@/design/components/LoadingState';
import { StaggeredColumn } from '@/design/components/StaggeredColumn';
import { AppLockOffer } from '../app-lock/AppLockOffer';
import { HomeAppointmentCard } from '../appointments/HomeAppointmentCard';
import { InjectionStatusCards } from '../injections/InjectionStatusCards';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncProblemBanner } from '../sync/SyncProblemBanner';
import { CheckInWeekCard } from './CheckInWeekCard';
import { QuickAddButtons } from './QuickAddButtons';
import { useHomeQueries, usePastWeek } from './useHomeQueries';
import { WeightSummaryCard } from './WeightSummaryCard';

export function HomeCards(): ReactNode {
  const week = usePastWeek();
  const { schedules, weightSummary, checkIns } = useHomeQueries();

  const failedQueries = [schedules, weightSummary, checkIns].filter((query) => query.isError);
  if (failedQueries.length > 0)
    return (
      <Card>
        <ErrorState onRetry={() => failedQueries.forEach((query) => void query.refetch())} />
      </Card>
    );
  if (!schedules.isSuccess || !weightSummary.isSuccess || !checkIns.isSuccess)
    return (
      <Card>
        <LoadingState />
      </Card>
    );

  return (
    <StaggeredColumn>
      <Column gap="md">
        <InjectionStatusCards schedules={schedules.data} />
        <ReminderBanner />
        <SyncProblemBanner />
      </Column>
      <WeightSummaryCard summary={weightSummary.data} />
      <QuickAddButtons />
      <Column gap="md">
        <CheckInWeekCard week={week} checkIns={checkIns.data} />
        <HomeAppointmentCard />
        <AppLockOffer />
        <SyncIndicator />
      </Column>
    </StaggeredColumn>
  );
}
