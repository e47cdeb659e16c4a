import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import type { CsvOptions, DateAmbiguity } from '@/domain/import/csvTypes';
import { WEIGHT_UNITS } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import type { StepProps } from './ImportSteps';

interface Props extends StepProps {
  /** Null when only the unit is missing. */
  dateAmbiguity: DateAmbiguity | null;
  onAnswer: (answers: CsvOptions) => void;
}

export function CsvQuestionStep({ dateAmbiguity, onAnswer, ...screenProps }: Props): ReactNode {
  const { t } = useTranslation('import');
  const { formatDate } = useLocale();
  return (
    <ScrollScreen {...screenProps}>
      {dateAmbiguity ? (
        <EmptyState
          icon={CalendarDays}
          title={t('questions.dateTitle', { text: dateAmbiguity.text })}
          message={t('questions.dateMessage')}
        >
          {dateAmbiguity.readings.map(({ dateOrder, date }) => (
            <Button
              key={dateOrder}
              label={formatDate(date, 'dayMonthYear')}
              variant="secondary"
              onPress={() => onAnswer({ dateOrder })}
            />
          ))}
        </EmptyState>
      ) : (
        <EmptyState icon={Weight} title={t('questions.unitTitle')} message={t('questions.unitMessage')}>
          {WEIGHT_UNITS.map((unit) => (
            <Button
              key={unit}
              label={t(`questions.units.${unit}`)}
              variant="secondary"
              onPress={() => onAnswer({ unit })}
            />
          ))}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
