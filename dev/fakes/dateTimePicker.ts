import type { PlatformServices } from '@/services/platform/platformServices';

export interface FakeDateTimePicker extends Pick<PlatformServices, 'DateTimePicker'> {
  /** Sets the date or time that the user picks in the next picker that opens. */
  setPickerResult: (value: string) => void;
}

/** As on a phone, dates after the maximum cannot be picked, and times have no maximum. */
export function createFakeDateTimePicker(): FakeDateTimePicker {
  let result = '';
  return {
    setPickerResult(value) {
      result = value;
    },
    DateTimePicker: ({ maximumDate, onChange, renderTrigger }) =>
      renderTrigger(() => onChange(maximumDate && result > maximumDate ? maximumDate : result)),
  };
}
