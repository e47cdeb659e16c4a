import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/apiError';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { useDescribeRequestError } from './useDescribeRequestError';

export function CredentialsError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const describeError = useDescribeRequestError();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={CloudOff}
      title={isOffline ? t('errors.offline') : t('common:loadError.title')}
      message={isOffline ? t('security.offlineHint') : describeError(error)}
    >
      <Button label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}
