import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { deviceSystemUi } from '../systemUi';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
] as const)('the appearance %s sets the colour scheme %s', (appearance, expectedScheme) => {
  deviceSystemUi.applyAppearance(appearance, '#0B1220');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("sets the window's background colour", () => {
  deviceSystemUi.applyAppearance('light', '#F4F6FB');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F4F6FB');
});
