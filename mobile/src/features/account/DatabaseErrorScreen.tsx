import BookLock from 'lucide-react-native/icons/book-lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useServices } from '@/providers/services';
import { useReopenAccount } from '@/queries/auth';
import { SignOutButton } from './SignOutButton';

export function DatabaseErrorScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { operator } = useServices().buildConfig;
  const reopening = useReopenAccount();
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('common:retry')}
            loading={reopening.isPending}
            onPress={() => reopening.mutate()}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon={reopening.isSuccess ? undefined : BookLock}
        title={t('databaseError.title')}
        message={t('databaseError.message')}
      >
        {/* A retry that succeeds leaves this screen. */}
        {reopening.isSuccess && (
          <Banner accent="error" message={t('databaseError.retryFailed', { email: operator.email })} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
