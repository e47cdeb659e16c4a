import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/design/components/Footnote';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useMedicationSchedules } from '@/queries/medications';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { useReminderState } from '@/queries/reminders';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { ReminderBanner } from './ReminderBanner';
import { ReminderFields } from './ReminderFields';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation(['reminders', 'injections']);
  const router = useRouter();
  const profile = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const showWriteError = useWriteErrorToast();
  const { data: schedules = [] } = useMedicationSchedules();
  return (
    <Section title={t('title')}>
      <ReminderFields
        values={profile}
        onChange={(changes) => updateProfile(changes, { onError: showWriteError })}
      >
        {schedules.map(({ medication }) => (
          <ListRow
            key={medication.id}
            icon={Repeat}
            accent="injection"
            title={t('injections:medications.intervalDays', { count: medication.intervalDays })}
            subtitle={medication.name}
            onPress={() => router.push(`/medications/${medication.id}`)}
          />
        ))}
      </ReminderFields>
      <ReminderBanner />
      {profile.reminderEnabled && <NextReminderNote />}
    </Section>
  );
}

function NextReminderNote(): ReactNode {
  const { t } = useTranslation('reminders');
  const { formatDate, formatTime, timeZone } = useLocale();
  const { data, isError } = useReminderState();
  if (isError || data?.permission !== 'granted') return null;

  const triggerAt = data.plan[0]?.triggerAt;
  if (!triggerAt) return <Footnote text={t('noneScheduled')} />;
  const date = formatDate(toLocalDate(triggerAt, timeZone), 'weekdayDayMonth');
  return <Footnote text={t('next', { date, time: formatTime(triggerAt) })} />;
}
