import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { Column, Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { DAYS_PER_WEEK } from '@/domain/calendarMonth';
import { countDaysBetween } from '@/domain/dates';
import {
  getInjectionStatus,
  type InjectionStatus,
  type MedicationSchedule,
} from '@/domain/injectionSchedule';
import { joinLabels } from '@/i18n/joinLabels';
import { formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { IntervalRing } from './IntervalRing';

/** One card per active medication. A tap opens the filled-in injection form. */
export function InjectionStatusCards({ schedules }: { schedules: MedicationSchedule[] }): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  if (schedules.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon={Pill}
          accent="injection"
          title={t('noMedication.title')}
          subtitle={t('medications.manage')}
          onPress={() => router.navigate('/medications')}
        />
      </ListCard>
    );
  }
  return (
    <Column gap="md">
      {schedules.map((schedule) => (
        <InjectionStatusCard key={schedule.medication.id} schedule={schedule} />
      ))}
    </Column>
  );
}

function InjectionStatusCard({ schedule }: { schedule: MedicationSchedule }): ReactNode {
  const router = useRouter();
  const { today, timeZone } = useLocale();
  const { id, name, defaultDose, intervalDays } = schedule.medication;
  const status = getInjectionStatus(schedule, today, timeZone);
  const { caption, title } = useStatusText(status);
  const medicationText = joinLabels([name, defaultDose]);
  return (
    <PressableCard
      label={joinLabels([caption, title, medicationText], ', ')}
      onPress={() => router.navigate({ pathname: '/injections/new', params: { medicationId: id } })}
    >
      <Row gap="md">
        <IntervalRing
          icon={status.kind === 'loggedToday' ? Check : Syringe}
          dayCount={intervalDays}
          elapsedDayCount={status.kind === 'none' ? 0 : status.elapsedDayCount}
        />
        <Column fill>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          <AppText variant={status.kind === 'none' ? 'bodyStrong' : 'cardTitle'}>{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {medicationText}
          </AppText>
        </Column>
        <Chevron />
      </Row>
    </PressableCard>
  );
}

function useStatusText(status: InjectionStatus): { caption: string; title: string } {
  const { t } = useTranslation('injections', { keyPrefix: 'status' });
  const { t: translateCommon } = useTranslation();
  const { today, formatDate } = useLocale();
  if (status.kind === 'none') return { caption: t('noneCaption'), title: t('none') };

  const when = formatRelativeDay(status.dueDate, today, translateCommon);
  switch (status.kind) {
    case 'loggedToday':
      return {
        caption: t('loggedTodayCaption', { date: formatDate(status.dueDate, 'weekdayDayMonth') }),
        title: t('loggedToday'),
      };
    case 'dueToday':
      return { caption: t('next'), title: t('dueToday') };
    case 'overdue':
      return { caption: t('overdueCaption'), title: t('overdue', { when }) };
    case 'upcoming': {
      const isWithinWeek = countDaysBetween(today, status.dueDate) < DAYS_PER_WEEK;
      return {
        caption: t('next'),
        title: t('upcoming', {
          day: formatDate(status.dueDate, isWithinWeek ? 'weekday' : 'shortDayMonth'),
          when,
        }),
      };
    }
  }
}
