import { useEffect } from 'react';
import { useAccount } from '@/providers/account';
import { useServices } from '@/providers/services';
import { invalidateGroupQueries } from '@/queries/group';
import { createLiveUpdates } from '@/sync/liveUpdates';

/** Keeps the group and the diary current while the app is in the foreground. */
export function useLiveUpdates(): void {
  const { apis, queryClient, syncEngine } = useAccount();
  const { appLifecycle, network } = useServices();

  useEffect(() => {
    const { connect, disconnect } = createLiveUpdates({
      eventApi: apis.eventApi,
      syncEngine,
      refetchGroup: () => void invalidateGroupQueries(queryClient),
    });
    let isInForeground = true;

    function updateConnection(isForeground: boolean): void {
      isInForeground = isForeground;
      if (isForeground) connect();
      else disconnect();
    }

    const cleanups = [
      appLifecycle.addListener('foreground', () => updateConnection(true)),
      appLifecycle.addListener('background', () => updateConnection(false)),
      network.addReconnectListener(() => updateConnection(isInForeground)),
      disconnect,
    ];
    connect();
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [apis, appLifecycle, network, queryClient, syncEngine]);
}
