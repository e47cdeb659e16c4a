import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { FigureRow } from '@/design/components/FigureRow';
import { Column } from '@/design/components/Layout';
import { ListRow } from '@/design/components/ListRow';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import type { PracticeOverview } from '@/queries/report';
import { AppointmentRow } from '../appointments/AppointmentRow';

export function OverviewCard({ overview }: { overview: PracticeOverview }): ReactNode {
  const { t } = useTranslation('practice');
  const locale = useLocale();
  const router = useRouter();
  const { nextAppointment, lastAppointmentDate, counts, weightChange } = overview;
  const unit = useProfile().weightUnit;

  const figures = [
    {
      label: t('overview.weight'),
      value: weightChange ? locale.formatWeightChange(weightChange.startKg, weightChange.endKg, unit) : '–',
    },
    { label: t('overview.injections', { count: counts.injections }), value: counts.injections },
    { label: t('overview.checkIns', { count: counts.checkIns }), value: counts.checkIns },
  ];

  return (
    <Card>
      {nextAppointment ? (
        <AppointmentRow appointment={nextAppointment} isNext />
      ) : (
        <ListRow
          isFlush
          icon={CalendarPlus}
          title={t('appointment.none')}
          subtitle={t('appointment.addNext')}
          onPress={() => router.push('/appointments/new')}
        />
      )}
      <Divider />
      <Column gap="sm">
        <AppText variant="caption" color="secondaryText">
          {lastAppointmentDate
            ? t('overview.sinceAppointment', {
                date: formatRecentDate(lastAppointmentDate, 'dayMonth', locale),
              })
            : t('overview.sinceStart')}
        </AppText>
        <FigureRow figures={figures} />
      </Column>
      <Button label={t('overview.createReport')} icon={FileText} onPress={() => router.push('/report')} />
    </Card>
  );
}
