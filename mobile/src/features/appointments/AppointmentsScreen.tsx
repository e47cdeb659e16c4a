import { useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { IconButton } from '@/design/components/IconButton';
import { ListCard } from '@/design/components/ListCard';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import type { Appointment } from '@/domain/entities';
import { getDayStart } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useAppointments } from '@/queries/appointments';
import { useGoBack } from '../navigation/useGoBack';
import { AppointmentRow } from './AppointmentRow';

function AppointmentSection({ title, entries }: { title: string; entries: Appointment[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {entries.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </Section>
  );
}

export function AppointmentsScreen(): ReactNode {
  const { t } = useTranslation('practice');
  const { today, timeZone } = useLocale();
  const router = useRouter();
  const goBack = useGoBack();
  const query = useAppointments();
  const todayStart = getDayStart(today, timeZone);
  const addAction = {
    label: t('appointment.newTitle'),
    icon: Plus,
    onPress: () => router.push('/appointments/new'),
  };

  return (
    <ScrollScreen
      title={t('appointments.title')}
      onBack={goBack}
      headerAction={<IconButton variant="tinted" {...addAction} />}
    >
      <QueryState query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon={Calendar}
              title={t('appointments.emptyTitle')}
              message={t('appointments.emptyMessage')}
            >
              <Button {...addAction} />
            </EmptyState>
          ) : (
            <>
              <AppointmentSection
                title={t('appointments.upcoming')}
                entries={entries.filter(({ scheduledAt }) => scheduledAt >= todayStart)}
              />
              <AppointmentSection
                title={t('appointments.past')}
                entries={entries.filter(({ scheduledAt }) => scheduledAt < todayStart).reverse()}
              />
            </>
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
