import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/providers/services';
import { useIsAppLockEnabled } from '@/queries/appLock';
import { LockScreen } from './LockScreen';
import { useLockTimeout } from './useLockTimeout';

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
