import type { ReactNode } from 'react';
import { Card } from '@/design/components/Card';
import { ErrorState } from '@/design/components/ErrorState';
import { Column } from '@/design/components/Layout';
import { LoadingState } from '@/design/components/LoadingState';
import { StaggeredColumn } from '@/design/components/StaggeredColumn';
import { DAYS_PER_WEEK } from '@/domain/calendarMonth';
import { addDays } from '@/domain/dates';
import { useLocale } from '@/providers/LocaleProvider';
import { useCheckIns } from '@/queries/checkIns';
import { useMedicationSchedules } from '@/queries/medications';
import { useWeightSummary } from '@/queries/weightEntries';
import { AppLockOffer } from '../app-lock/AppLockOffer';
import { HomeAppointmentCard } from '../appointments/HomeAppointmentCard';
import { InjectionStatusCards } from '../injections/InjectionStatusCards';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { SyncIndicator, SyncProblemBanner } from '../sync/SyncStatusViews';
import { CheckInWeekCard } from './CheckInWeekCard';
import { QuickAddButtons } from './QuickAddButtons';
import { WeightSummaryCard } from './WeightSummaryCard';

export function HomeCards(): ReactNode {
  const { today } = useLocale();
  const week = { startDate: addDays(today, 1 - DAYS_PER_WEEK), endDate: today };
  const schedules = useMedicationSchedules();
  const weightSummary = useWeightSummary();
  const checkIns = useCheckIns(week);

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
