import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook, useTheme } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii } from '@/design/tokens';
import { listDates, type DateRange, type LocalDate } from '@/domain/dates';
import type { CheckIn, ScaleLevel } from '@/domain/entities';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { describeLevels } from '../check-ins/describeLevels';
import { MOOD_ICONS } from '../check-ins/moodIcons';

export function CheckInWeekCard({ week, checkIns }: { week: DateRange; checkIns: CheckIn[] }): ReactNode {
  const { t } = useTranslation(['checkIns', 'home']);
  const router = useRouter();
  const { today } = useLocale();
  const checkInsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const todaysCheckIn = checkInsByDate.get(today);
  const title = t(todaysCheckIn ? 'home:checkIn.done' : 'home:checkIn.question');
  const subtitle = todaysCheckIn ? describeLevels(todaysCheckIn, t) : t('home:checkIn.missing');

  return (
    <PressableCard label={joinLabels([title, subtitle], ' ')} onPress={() => router.navigate('/check-in')}>
      <Row gap="sm">
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </Column>
        <Chevron />
      </Row>
      <Row aria-hidden justify="space-between">
        {listDates(week).map((date) => (
          <WeekDay key={date} date={date} mood={checkInsByDate.get(date)?.mood} />
        ))}
      </Row>
    </PressableCard>
  );
}

function WeekDay({ date, mood }: { date: LocalDate; mood: ScaleLevel | undefined }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { today, formatDate } = useLocale();
  const isOpenToday = !mood && date === today;
  const MoodIcon = mood && MOOD_ICONS[mood];
  return (
    <Column align="center" gap="xs">
      <View style={[styles.circle, mood && styles.recordedCircle, isOpenToday && styles.openCircle]}>
        {MoodIcon && <MoodIcon size={22} color={colors.checkIn} />}
        {isOpenToday && <Plus size={20} color={colors.checkIn} />}
      </View>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  recordedCircle: { backgroundColor: colors.checkInTint },
  openCircle: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.checkIn,
    backgroundColor: colors.surface,
  },
}));
