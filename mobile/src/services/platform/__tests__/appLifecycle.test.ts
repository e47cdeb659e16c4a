import { AppState } from 'react-native';
import { deviceAppLifecycle } from '../appLifecycle';

test.each([
  { event: 'foreground', status: 'active', expectedCallCount: 1 },
  { event: 'background', status: 'background', expectedCallCount: 1 },
  { event: 'background', status: 'inactive', expectedCallCount: 0 },
] as const)(
  'the status $status calls a $event listener $expectedCallCount times',
  ({ event, status, expectedCallCount }) => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    deviceAppLifecycle.addListener(event, listener);

    addEventListener.mock.lastCall?.[1](status);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);
