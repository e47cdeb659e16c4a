import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import type { LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { describeLevels } from './describeLevels';
import { MOOD_ICONS } from './moodIcons';

interface Props {
  date: LocalDate;
  checkIn: CheckIn | undefined;
  daysSinceInjection: number | null;
}

export function CheckInDayCard({ date, checkIn, daysSinceInjection }: Props): ReactNode {
  const { t } = useTranslation('checkIns');
  const router = useRouter();
  const title = useLocale().formatDate(date, 'weekdayDayMonth');

  const subtitle = checkIn ? describeLevels(checkIn, t) : t('addForDay');
  const symptomLabels =
    checkIn?.symptoms.map(({ code, severity }) =>
      joinLabels([t(`symptoms.${code}`), t(`severities.${severity}`).toLowerCase()]),
    ) ?? [];

  return (
    <PressableCard
      label={joinLabels([title, subtitle, ...symptomLabels, checkIn?.note, checkIn && t('editForDay')], ', ')}
      onPress={() => router.navigate({ pathname: '/check-in', params: { date } })}
    >
      <Row gap="md">
        <IconTile icon={checkIn ? MOOD_ICONS[checkIn.mood] : Plus} accent="checkIn" />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
          {checkIn && daysSinceInjection !== null && (
            <AppText variant="caption" color="injection">
              {daysSinceInjection === 0
                ? t('injectionDay')
                : t('daysAfterInjection', { count: daysSinceInjection })}
            </AppText>
          )}
        </Column>
        <Chevron />
      </Row>
      {symptomLabels.length > 0 && (
        <Row gap="sm" wrap>
          {symptomLabels.map((label) => (
            <Badge key={label} label={label} accent="checkIn" />
          ))}
        </Row>
      )}
      {checkIn?.symptoms.length === 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('noSymptoms')}
        </AppText>
      )}
      {checkIn?.note ? <AppText>{checkIn.note}</AppText> : null}
    </PressableCard>
  );
}
