import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiError } from '@/api/apiError';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { Column } from '@/design/components/Layout';
import { ProgressBar } from '@/design/components/ProgressBar';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Spinner } from '@/design/components/Spinner';
import { spacing } from '@/design/tokens';
import { useAccount } from '@/providers/account';
import { useSyncStatus } from '@/queries/sync';
import { SignOutButton } from '../account/SignOutButton';
import { useDescribeRequestError } from '../account/useDescribeRequestError';

export function FirstPullScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { syncEngine } = useAccount();
  const { isSyncing, errorCode, progress } = useSyncStatus();
  const describeError = useDescribeRequestError();

  function describeFailure(code: NonNullable<typeof errorCode>): string {
    if (code === 'storage_error') return t('conditions.storageError.message');
    return code === 'offline' ? t('firstPull.offline') : describeError(new ApiError(code));
  }

  return (
    <ScrollScreen footer={<SignOutButton />}>
      {errorCode ? (
        <EmptyState icon={CloudOff} title={t('firstPull.errorTitle')} message={describeFailure(errorCode)}>
          <Button label={t('common:retry')} loading={isSyncing} onPress={syncEngine.requestSync} />
        </EmptyState>
      ) : (
        <EmptyState icon={CloudDownload} title={t('firstPull.title')} message={t('firstPull.message')}>
          {progress ? (
            <Column gap="sm" style={styles.progress}>
              <ProgressBar
                label={t('firstPull.title')}
                progress={progress.receivedCount / progress.totalCount}
              />
              <AppText variant="caption" color="secondaryText" align="center" tabular>
                {t('firstPull.progress', { ...progress })}
              </AppText>
            </Column>
          ) : (
            <Spinner />
          )}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ progress: { width: 240, paddingVertical: spacing.md } });
