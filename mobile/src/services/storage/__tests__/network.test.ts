import { addNetworkStateListener } from 'expo-network';
import { deviceNetwork } from '../network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test.each([
  { isConnected: true, expectedCallCount: 1 },
  { isConnected: false, expectedCallCount: 0 },
])(
  'isConnected $isConnected calls the listener $expectedCallCount times',
  ({ isConnected, expectedCallCount }) => {
    const listener = jest.fn();
    deviceNetwork.addReconnectListener(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);
