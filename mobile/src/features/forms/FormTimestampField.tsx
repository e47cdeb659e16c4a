import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { FieldError } from '@/design/components/FieldError';
import { Column, Row } from '@/design/components/Layout';
import { combineDateAndTime, toLocalDate, toLocalTime } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import type { FieldProps } from './fieldProps';
import { DateButton, TimeButton } from './PickerButtons';
import { useValidationMessage } from './useValidationMessage';

export function FormTimestampField<Input extends FieldValues, Output>({
  control,
  name,
  allowFuture = false,
}: FieldProps<Input, Output, string> & { allowFuture?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { timeZone, today } = useLocale();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error);
  const date = toLocalDate(value, timeZone);
  const time = toLocalTime(value, timeZone);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <AppText>{t('when')}</AppText>
        <Row gap="sm" wrap>
          <DateButton
            label={t('date')}
            value={date}
            maximumDate={allowFuture ? undefined : today}
            onChange={(nextDate) => onChange(combineDateAndTime(nextDate, time, timeZone))}
          />
          <TimeButton
            label={t('time')}
            value={time}
            onChange={(nextTime) => onChange(combineDateAndTime(date, nextTime, timeZone))}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
