import { addNetworkStateListener } from 'expo-network';

/** A hint to retry. Whether the app is offline is derived from failed requests. */
export interface Network {
  /** Returns the function that removes the listener. */
  addReconnectListener: (listener: () => void) => () => void;
}

export const deviceNetwork: Network = {
  addReconnectListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
