import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/apiError';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ErrorState } from '@/design/components/ErrorState';
import { LoadingState } from '@/design/components/LoadingState';
import { useDescribeGroupError } from './useDescribeGroupError';

interface Props {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The loading, offline or error state of a group query that has no data. */
export function GroupQueryFallback({ error, refetch }: Props): ReactNode {
  const { t } = useTranslation(['group', 'common']);
  const describeError = useDescribeGroupError();
  if (!error) return <LoadingState />;
  if (!isConnectionError(error))
    return <ErrorState message={describeError(error)} onRetry={() => void refetch()} />;
  return (
    <EmptyState icon={WifiOff} title={t('errors.offline')} message={t('offlineHint')}>
      <Button label={t('common:retry')} onPress={() => void refetch()} />
    </EmptyState>
  );
}
