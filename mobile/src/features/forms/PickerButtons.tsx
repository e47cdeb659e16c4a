import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/design/components/PillButton';
import type { LocalDate, LocalTime } from '@/domain/dates';
import { formatDayLabel } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import type { DateTimePickerProps } from '@/services/platform/DeviceDateTimePicker';

interface Props<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function DateButton(props: Props<LocalDate> & { maximumDate?: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <PickerButton
      {...props}
      mode="date"
      valueText={formatDayLabel(props.value, 'shortDayMonth', locale, t)}
    />
  );
}

export function TimeButton(props: Props<LocalTime>): ReactNode {
  const { formatLocalTime } = useLocale();
  return <PickerButton {...props} mode="time" valueText={formatLocalTime(props.value)} />;
}

function PickerButton({
  valueText,
  ...pickerProps
}: Omit<DateTimePickerProps, 'languageTag' | 'timeZone' | 'renderTrigger'> & {
  valueText: string;
}): ReactNode {
  const { DateTimePicker } = useServices();
  const { languageTag, timeZone } = useLocale();
  return (
    <DateTimePicker
      {...pickerProps}
      languageTag={languageTag}
      timeZone={timeZone}
      renderTrigger={(openPicker) => (
        <PillButton
          label={valueText}
          accessibilityLabel={`${pickerProps.label}: ${valueText}`}
          onPress={openPicker}
        />
      )}
    />
  );
}
