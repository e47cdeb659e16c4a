import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Chevron } from '@/design/components/Chevron';
import { Column } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, spacing } from '@/design/tokens';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import { getDayOfMonth } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { toLocalDate } from '@/domain/timeZones';
import { joinLabels } from '@/i18n/joinLabels';
import { formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';

interface Props {
  appointment: Appointment;
  /** Labels it as the next appointment and enlarges it. */
  isNext?: boolean;
}

export function AppointmentRow({ appointment, isNext = false }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { t: translateCommon } = useTranslation();
  const { today, timeZone, formatDate, formatTime } = useLocale();
  const router = useRouter();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { id, scheduledAt, practiceName, note } = appointment;
  const date = toLocalDate(scheduledAt, timeZone);
  const isPast = date < today;

  const fullDate = formatDate(date, 'dayMonthYear');
  const distance = isPast ? fullDate : formatRelativeDay(date, today, translateCommon);
  const overline = isNext ? `${t('appointment.next')} · ${distance}` : distance;
  const title = `${formatDate(date, 'weekday')}, ${formatTime(scheduledAt)}`;
  const details = joinLabels([practiceName, note], '\n');
  const tileTextProps = {
    color: isPast ? 'secondaryText' : 'primary',
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  } as const;

  return (
    <Touchable
      label={joinLabels([overline, !isPast && fullDate, title, details], ', ')}
      onPress={() => router.push(`/appointments/${id}`)}
      style={[styles.row, !isNext && styles.listRow]}
    >
      <View style={[styles.dateTile, isPast && styles.pastDateTile]}>
        <AppText variant="small" {...tileTextProps}>
          {formatDate(date, 'shortMonth').toUpperCase()}
        </AppText>
        <AppText variant="cardTitle" {...tileTextProps}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <Column fill>
        <AppText variant="caption" color="secondaryText">
          {overline}
        </AppText>
        <AppText variant={isNext ? 'cardTitle' : 'bodyStrong'}>{title}</AppText>
        {details !== '' && (
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {details}
          </AppText>
        )}
      </Column>
      {!isCompact && <Chevron />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  listRow: { paddingVertical: spacing.md },
  dateTile: {
    width: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.primaryTint,
  },
  pastDateTile: { backgroundColor: colors.background },
}));
