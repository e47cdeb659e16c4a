import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/apiError';
import { Banner } from '@/design/components/Banner';
import { useAccount } from '@/providers/account';
import { invalidateGroupQueries } from '@/queries/group';
import { useDescribeGroupError } from './useDescribeGroupError';

/** Says that the group on screen could not be refreshed. */
export function GroupErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation(['group', 'common']);
  const { queryClient } = useAccount();
  const describeError = useDescribeGroupError();
  if (!error) return null;
  const action = { label: t('common:retry'), onPress: () => void invalidateGroupQueries(queryClient) };
  if (isConnectionError(error))
    return <Banner icon={WifiOff} message={t('errors.offline')} action={action} />;
  return <Banner accent="error" message={describeError(error)} action={action} />;
}
