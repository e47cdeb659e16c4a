import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));

// In the mock that Reanimated ships, `clamp` returns undefined and shared values accept no listeners.
jest.mock('react-native-reanimated/mock', () =>
  Object.assign(jest.requireActual<object>('react-native-reanimated/mock'), {
    clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
    isSharedValue: () => false,
  }),
);
