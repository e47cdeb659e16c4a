import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/design/components/QueryState';
import { useIsAppLockEnabled } from '@/queries/appLock';
import { ProfileContext, useProfileQuery } from '@/queries/profile';
import { AppLockGate } from '../app-lock/AppLockGate';
import { useLiveUpdates } from '../group/useLiveUpdates';
import { useHomeQueries } from '../home/useHomeQueries';
import { usePendingPhotoRecovery } from '../photos/usePendingPhotoRecovery';
import { useReminderLifecycle } from '../reminders/useReminderLifecycle';

const PUSHED_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export function DiaryLayout(): ReactNode {
  const profileQuery = useProfileQuery();
  const launchQueries = [profileQuery, useIsAppLockEnabled(), ...Object.values(useHomeQueries())];
  // Reading these first lets Home render once, with its data, instead of once per query.
  const [isLaunched, setIsLaunched] = useState(false);
  if (!isLaunched && launchQueries.every((query) => !query.isPending)) setIsLaunched(true);
  if (!isLaunched) return null;

  return (
    <QueryState query={profileQuery}>
      {(profile) => (
        <ProfileContext value={profile}>
          <AppLockGate>
            <DiaryStack />
          </AppLockGate>
        </ProfileContext>
      )}
    </QueryState>
  );
}

function DiaryStack(): ReactNode {
  useLiveUpdates();
  useReminderLifecycle();
  usePendingPhotoRecovery();
  return (
    <Stack
      screenOptions={({ route }) => (route.name.startsWith('(modals)') ? MODAL_OPTIONS : PUSHED_OPTIONS)}
    />
  );
}
