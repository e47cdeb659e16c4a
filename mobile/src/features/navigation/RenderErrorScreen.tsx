import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorState } from '@/design/components/ErrorState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useAccountState } from '@/providers/account';
import { SignOutButton } from '../account/SignOutButton';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccountState().status === 'signedIn';
  return (
    <SafeAreaProvider>
      <ScrollScreen footer={isSignedIn && <SignOutButton />}>
        <ErrorState
          title={t('renderError.title')}
          message={t('renderError.message')}
          onRetry={() => void retry()}
        />
      </ScrollScreen>
    </SafeAreaProvider>
  );
}
