import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS } from '@/domain/dates';
import { useServices } from '@/providers/services';

/** Pickers and share sheets also send the app to the background, so it does not lock at once. */
const LOCK_TIMEOUT_MS = MINUTE_MS;

/** Calls `onTimeout` when the app returns after `LOCK_TIMEOUT_MS` or more in the background. */
export function useLockTimeout(onTimeout: () => void): void {
  const { appLifecycle, clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundedAtMs: number | null = null;
    const removeBackgroundListener = appLifecycle.addListener('background', () => {
      backgroundedAtMs = Date.parse(clock.now());
    });
    const removeForegroundListener = appLifecycle.addListener('foreground', () => {
      const elapsedMs = backgroundedAtMs === null ? 0 : Date.parse(clock.now()) - backgroundedAtMs;
      backgroundedAtMs = null;
      // A negative duration means that the clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) handleTimeout();
    });
    return () => {
      removeBackgroundListener();
      removeForegroundListener();
    };
  }, [appLifecycle, clock]);
}
