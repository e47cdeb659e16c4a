import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { useDescribeRequestError } from './useDescribeRequestError';

export function CredentialsError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const describeError = useDescribeRequestError();
  return (
    <EmptyState icon={CloudOff} title={t('security.unavailable')} message={describeError(error)}>
      <Button label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}
