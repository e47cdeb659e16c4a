import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '@/design/components/Button';
import { Column } from '@/design/components/Layout';
import { Sheet } from '@/design/components/Sheet';
import { useTheme } from '@/design/theme';
import type { LocalDate } from '@/domain/dates';
import { MIN_ENTRY_DATE } from '@/domain/limits';
import { combineDateAndTime, getDayStart, toLocalDate, toLocalTime } from '@/domain/timeZones';

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** A LocalDate or a LocalTime, according to `mode`. */
  value: string;
  maximumDate?: LocalDate;
  languageTag: string;
  timeZone: string;
  onChange: (value: string) => void;
  renderTrigger: (openPicker: () => void) => ReactNode;
}

export function DeviceDateTimePicker({
  label,
  mode,
  value,
  maximumDate,
  languageTag,
  timeZone,
  onChange,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dateOptions = {
    value: new Date(
      mode === 'date'
        ? combineDateAndTime(value, '12:00', timeZone)
        : combineDateAndTime(MIN_ENTRY_DATE, value, timeZone),
    ),
    minimumDate: new Date(getDayStart(MIN_ENTRY_DATE, timeZone)),
    maximumDate: maximumDate ? new Date(combineDateAndTime(maximumDate, '23:59', timeZone)) : undefined,
  };
  const toLocalValue = mode === 'date' ? toLocalDate : toLocalTime;
  const pickerOptions = {
    ...dateOptions,
    mode,
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalValue(date.toISOString(), timeZone)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerOptions);
    else setIsSheetOpen(true);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Column align="center">
            <NativeDateTimePicker
              {...pickerOptions}
              locale={languageTag}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={colors.primary}
              themeVariant={colorScheme}
            />
          </Column>
          <Button label={t('done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
