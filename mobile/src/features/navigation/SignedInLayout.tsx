import type { ReactNode } from 'react';
import { useAccountState } from '@/providers/account';
import { SignedInProvider } from '@/providers/AccountProvider';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { FirstPullScreen } from '../sync/FirstPullScreen';
import { DiaryLayout } from './DiaryLayout';

/** Onboarding and the first pull cover every route until the diary exists. */
export function SignedInLayout(): ReactNode {
  const state = useAccountState();
  if (state.status !== 'signedIn') return null;
  return (
    <SignedInProvider>
      {state.stage === 'onboarding' && <OnboardingScreen />}
      {state.stage === 'firstPull' && <FirstPullScreen />}
      {state.stage === 'ready' && <DiaryLayout />}
    </SignedInProvider>
  );
}
