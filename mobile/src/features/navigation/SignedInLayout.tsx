import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountState } from '@/providers/account';
import { SignedInProvider } from '@/providers/AccountProvider';

export function SignedInLayout(): ReactNode {
  const state = useAccountState();
  const stage = state.status === 'signedIn' ? state.stage : null;
  return (
    <SignedInProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={stage === 'ready'}>
          <Stack.Screen name="(diary)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'firstPull'}>
          <Stack.Screen name="first-pull" />
        </Stack.Protected>
      </Stack>
    </SignedInProvider>
  );
}
