import { useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { ListRow } from '@/design/components/ListRow';
import { addDays } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { toLocalDate } from '@/domain/timeZones';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useNextAppointment } from '@/queries/appointments';
import { useQuestionCount } from '@/queries/questions';

export function HomeAppointmentCard(): ReactNode {
  const { t } = useTranslation('practice');
  const locale = useLocale();
  const router = useRouter();
  const appointment = useNextAppointment().data;
  const openQuestionCount = useQuestionCount('open').data;
  if (appointment === undefined || openQuestionCount === undefined) return null;

  function formatTitle({ scheduledAt }: Appointment): string {
    const date = toLocalDate(scheduledAt, locale.timeZone);
    const time = locale.formatTime(scheduledAt);
    if (date === locale.today) return t('home.today', { time });
    if (date === addDays(locale.today, 1)) return t('home.tomorrow', { time });
    return t('home.onDate', { date: formatRecentDate(date, 'dayMonth', locale) });
  }

  const title = appointment ? formatTitle(appointment) : t('appointment.none');
  const subtitle = t('home.openQuestions', { count: openQuestionCount });
  return (
    <PressableCard label={`${title}, ${subtitle}`} onPress={() => router.navigate('/practice')}>
      <ListRow isFlush icon={Calendar} title={title} subtitle={subtitle} trailing={<Chevron />} />
    </PressableCard>
  );
}
