import type { Network } from '@/services/storage/network';

/** The connection of one phone. While it is offline, that phone's fake APIs fail. */
export interface FakeNetwork extends Network {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<() => void>();
  let isConnected = true;
  return {
    addReconnectListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isOnline: () => isConnected,
    setOnline(isOnline) {
      isConnected = isOnline;
      if (isOnline) [...listeners].forEach((listener) => listener());
    },
  };
}
