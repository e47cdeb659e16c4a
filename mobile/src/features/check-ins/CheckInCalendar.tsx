import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { IconButton } from '@/design/components/IconButton';
import { Column, Row } from '@/design/components/Layout';
import { MAX_GRID_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { useCardContentWidth } from '@/design/useCardContentWidth';
import { DAYS_PER_WEEK, listCalendarWeeks } from '@/domain/calendarMonth';
import { addMonths, getMonthStart, type LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/entities';
import { MIN_ENTRY_DATE } from '@/domain/limits';
import { useLocale } from '@/providers/LocaleProvider';
import { CalendarDay } from './CalendarDay';
import { InjectionLegend } from './InjectionLegend';

interface Props {
  selectedDate: LocalDate;
  checkIns: CheckIn[];
  injectionDates: LocalDate[];
  onSelect: (date: LocalDate) => void;
}

export function CheckInCalendar({ selectedDate, checkIns, injectionDates, onSelect }: Props): ReactNode {
  const { t } = useTranslation('checkIns', { keyPrefix: 'calendar' });
  const { today, firstWeekday, formatDate } = useLocale();
  const isNarrow = useCardContentWidth() < DAYS_PER_WEEK * MIN_TARGET_SIZE;
  const monthStart = getMonthStart(selectedDate);
  const monthName = formatDate(monthStart, 'monthYear');
  const weeks = listCalendarWeeks(monthStart, firstWeekday);
  const fullWeek = (weeks[1] ?? []).filter((date) => date !== null);

  function moveMonth(monthCount: number): void {
    const date = addMonths(selectedDate, monthCount);
    onSelect(date < today ? date : today);
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'monthYear'));
  }

  return (
    <Card gap="xs" style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row justify="space-between">
        <IconButton
          label={t('previousMonth')}
          icon={ChevronLeft}
          variant="plain"
          disabled={monthStart <= MIN_ENTRY_DATE}
          onPress={() => moveMonth(-1)}
        />
        <AppText role="heading" variant="bodyStrong" align="center">
          {monthName}
        </AppText>
        <IconButton
          label={t('nextMonth')}
          icon={ChevronRight}
          variant="plain"
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {fullWeek.map((date) => (
          <Column key={date} fill>
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={monthName}>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex}>
            {week.map((date, dayIndex) => (
              <Column key={dayIndex} fill>
                {date !== null && (
                  <CalendarDay
                    date={date}
                    mood={checkIns.find((checkIn) => checkIn.date === date)?.mood}
                    hasInjection={injectionDates.includes(date)}
                    isSelected={date === selectedDate}
                    onSelect={onSelect}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      <InjectionLegend style={styles.legend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  // Seven targets of 44 pt need almost the whole width of a 320 pt phone.
  narrowCard: { marginHorizontal: -spacing.md, paddingHorizontal: 2 },
  legend: { paddingLeft: spacing.sm },
});
