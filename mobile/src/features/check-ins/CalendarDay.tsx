import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook, useTheme } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii } from '@/design/tokens';
import { getDayOfMonth, type LocalDate } from '@/domain/dates';
import type { ScaleLevel } from '@/domain/entities';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { InjectionDot } from './InjectionDot';
import { MOOD_ICONS } from './moodIcons';

interface Props {
  date: LocalDate;
  mood: ScaleLevel | undefined;
  hasInjection: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A tap selects the day, and a tap on the selected day opens its check-in. */
export function CalendarDay({ date, mood, hasInjection, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation('checkIns');
  const router = useRouter();
  const styles = useStyles();
  const { colors } = useTheme();
  const { today, formatDate } = useLocale();
  const MoodIcon = mood && MOOD_ICONS[mood];
  // After travelling west, a check-in can be dated tomorrow.
  const isDisabled = date > today && !mood;
  const label = joinLabels(
    [
      formatDate(date, 'dayMonthYear'),
      mood ? t('level', { scale: t('mood'), level: mood }) : t('noCheckIn'),
      hasInjection && t('injectionDay'),
    ],
    ', ',
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      disabled={isDisabled}
      accessibilityHint={isSelected ? t(mood ? 'editForDay' : 'addForDay') : undefined}
      onPress={() =>
        isSelected ? router.navigate({ pathname: '/check-in', params: { date } }) : onSelect(date)
      }
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.day,
          mood && styles.recordedDay,
          date === today && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
        {MoodIcon && <MoodIcon size={20} color={isSelected ? colors.onAccent : colors.checkIn} />}
        {isSelected && !mood && <Plus size={20} color={colors.onAccent} />}
      </View>
      {hasInjection && (
        <View style={styles.dotPosition}>
          <InjectionDot />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { padding: 2.5 },
  disabled: { opacity: 0.35 },
  day: {
    height: 50,
    alignItems: 'center',
    gap: 1,
    paddingTop: 3,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  recordedDay: { backgroundColor: colors.checkInTint },
  today: { borderColor: colors.checkIn },
  selectedDay: { backgroundColor: colors.checkIn },
  dotPosition: { position: 'absolute', top: 0, right: 0 },
}));
