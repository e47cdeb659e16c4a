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
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import type { InjectionLog } from '@/domain/entities';
import { getInjectionStatus, type MedicationSchedule } from '@/domain/injectionSchedule';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { IntervalRing } from './IntervalRing';
import { useInjectionStatusText } from './useInjectionStatusText';

interface Props {
  schedules: MedicationSchedule[];
  /** Newest first. Without them, the card of an injection that was logged today leads to the list. */
  injections?: InjectionLog[];
}

/** One card per active medication. A tap opens the filled-in form, or the injection that was logged today. */
export function InjectionStatusCards({ schedules, injections }: Props): ReactNode {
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
        <InjectionStatusCard
          key={schedule.medication.id}
          schedule={schedule}
          latestInjection={injections?.find(({ medicationId }) => medicationId === schedule.medication.id)}
        />
      ))}
    </Column>
  );
}

function InjectionStatusCard({
  schedule,
  latestInjection,
}: {
  schedule: MedicationSchedule;
  latestInjection: InjectionLog | undefined;
}): ReactNode {
  const router = useRouter();
  const { today, timeZone } = useLocale();
  const isCompact = useIsCompactLayout();
  const { id, name, defaultDose, intervalDays } = schedule.medication;
  const status = getInjectionStatus(schedule, today, timeZone);
  const { caption, title } = useInjectionStatusText(status);
  const medicationText = joinLabels([name, defaultDose]);

  function openInjection(): void {
    if (status.kind !== 'loggedToday')
      router.navigate({ pathname: '/injections/new', params: { medicationId: id } });
    else if (latestInjection) router.navigate(`/injections/${latestInjection.id}`);
    else router.navigate({ pathname: '/diary', params: { section: 'injections' } });
  }

  return (
    <PressableCard label={joinLabels([caption, title, medicationText], ', ')} onPress={openInjection}>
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
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {medicationText}
          </AppText>
        </Column>
        {!isCompact && <Chevron />}
      </Row>
    </PressableCard>
  );
}
