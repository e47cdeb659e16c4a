import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, Pressable } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '@/i18n/createI18n';
import { press } from '@/testing/userActions';
import { DeviceDateTimePicker, type DateTimePickerProps } from '../DeviceDateTimePicker';

jest.mock('react-native-reanimated', () => jest.requireActual<object>('react-native-reanimated/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker and returns the options that the platform's own control received. */
async function openPicker(props: Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate' | 'onChange'>) {
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DeviceDateTimePicker
          {...props}
          label="When"
          languageTag="en-GB"
          timeZone="Europe/Berlin"
          renderTrigger={(onPress) => <Pressable role="button" aria-label="Open" onPress={onPress} />}
        />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await press('Open');
  const nativeControl =
    Platform.OS === 'android' ? jest.mocked(DateTimePickerAndroid.open) : jest.mocked(NativeDateTimePicker);
  return nativeControl.mock.lastCall?.[0];
}

test.each([
  { mode: 'date', value: '2027-01-08', expected: '2027-01-06' },
  { mode: 'time', value: '09:41', expected: '00:30' },
] as const)('reports the picked $mode in the given time zone', async ({ mode, value, expected }) => {
  const onChange = jest.fn();
  const options = await openPicker({ mode, value, onChange });

  options?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date('2027-01-05T23:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('allows the whole day of the maximum date', async () => {
  const options = await openPicker({
    mode: 'date',
    value: '2027-01-08',
    maximumDate: '2027-01-08',
    onChange: jest.fn(),
  });

  expect(options?.maximumDate).toEqual(new Date('2027-01-08T22:59:00Z'));
});
