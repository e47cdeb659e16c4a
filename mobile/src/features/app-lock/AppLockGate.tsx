import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '@/domain/dates';
import { useServices } from '@/providers/services';
import { useIsAppLockEnabled } from '@/queries/appLock';
import { LockScreen } from './LockScreen';

/** Pickers and share sheets also send the app to the background, so it does not lock at once. */
const LOCK_TIMEOUT_MS = MINUTE_MS;

function useLockTimeout(onTimeout: () => void): void {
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

/** Covers `children` while the app is locked. They stay mounted, so an open form keeps its text. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { deviceLock } = useServices();
  const { data: setting, isPending } = useIsAppLockEnabled();
  // A setting that cannot be read counts as enabled.
  const isEnabled = setting === true || (setting === undefined && !isPending);
  const [isUnlocked, setIsUnlocked] = useState(false);
  // Whoever turns the lock on has just authenticated.
  if (!isPending && !isEnabled && !isUnlocked) setIsUnlocked(true);

  useLockTimeout(() => setIsUnlocked(false));

  useEffect(() => {
    if (!isEnabled) return;
    void deviceLock.setPreviewHidden(true);
    return () => void deviceLock.setPreviewHidden(false);
  }, [deviceLock, isEnabled]);

  return (
    <>
      <View
        aria-hidden={!isUnlocked}
        collapsable={false}
        style={[styles.content, !isUnlocked && styles.hiddenContent]}
      >
        {children}
      </View>
      {isEnabled && !isUnlocked && <LockScreen onUnlock={() => setIsUnlocked(true)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
