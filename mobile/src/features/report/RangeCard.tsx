import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Chip } from '@/design/components/Chip';
import { Divider } from '@/design/components/Divider';
import { Row } from '@/design/components/Layout';
import { ListRow } from '@/design/components/ListRow';
import { spacing } from '@/design/tokens';
import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import { RANGE_PRESETS, type RangePreset } from '@/domain/report';
import { useLocale } from '@/providers/LocaleProvider';
import { DateButton } from '../forms/PickerButtons';

/** A preset, or the dates of a custom range. */
export type RangeChoice = RangePreset | DateRange;

interface Props {
  choice: RangeChoice;
  range: DateRange;
  hasPastAppointment: boolean;
  onChange: (choice: RangeChoice) => void;
}

export function RangeCard({ choice, range, hasPastAppointment, onChange }: Props): ReactNode {
  const { t } = useTranslation('report');
  const locale = useLocale();
  const { startDate, endDate } = range;
  const isCustom = typeof choice !== 'string';
  const presets = RANGE_PRESETS.filter((preset) => hasPastAppointment || preset !== 'sinceAppointment');
  const formatBound = (date: LocalDate): string => locale.formatDate(date, 'numeric');

  return (
    <Card gap="sm" style={styles.card}>
      <ListRow
        icon={CalendarRange}
        title={t('dateRange', { start: formatBound(startDate), end: formatBound(endDate) })}
        subtitle={t('dayCount', { count: countDaysBetween(startDate, endDate) + 1 })}
      />
      <Row role="radiogroup" aria-label={t('period')} gap="sm" wrap>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`presets.${preset}`)}
            selected={choice === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip role="radio" label={t('presets.custom')} selected={isCustom} onPress={() => onChange(range)} />
      </Row>
      {isCustom && (
        <>
          <Divider />
          <Row justify="space-between">
            <AppText>{t('from')}</AppText>
            <DateButton
              label={t('from')}
              value={startDate}
              maximumDate={locale.today}
              onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
            />
          </Row>
          <Row justify="space-between">
            <AppText>{t('to')}</AppText>
            <DateButton
              label={t('to')}
              value={endDate}
              maximumDate={locale.today}
              onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
