import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryState } from '@/design/components/QueryState';
import { ProfileContext, useProfileQuery } from '@/queries/profile';
import { AppLockGate } from '../app-lock/AppLockGate';
import { useLiveUpdates } from '../group/useLiveUpdates';
import { usePendingPhotoRecovery } from '../photos/usePendingPhotoRecovery';
import { useReminderLifecycle } from '../reminders/useReminderLifecycle';

const PUSHED_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export function DiaryLayout(): ReactNode {
  return (
    <QueryState query={useProfileQuery()}>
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
