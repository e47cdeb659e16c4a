import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { ListCard } from '@/design/components/ListCard';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useSignOut } from '@/queries/auth';
import { useSyncStatus, useUnsyncedData } from '@/queries/sync';
import { useGoBack } from '../navigation/useGoBack';
import { AccountDeletedScreen } from './AccountDeletedScreen';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ScreenIntro } from './ScreenIntro';
import { useDiaryRemoval } from './useDiaryRemoval';

export function SignOutScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { describeLoss, confirmRemoval } = useDiaryRemoval();
  const { errorCode } = useSyncStatus();
  const goBack = useGoBack();
  const signOut = useSignOut();
  const { data: unsyncedData = null, isPending } = useUnsyncedData();
  const [shouldRemoveDiary, setShouldRemoveDiary] = useState(false);
  const hasLoss = unsyncedData === null || Object.values(unsyncedData).some((count) => count > 0);

  async function confirmSignOut(): Promise<void> {
    if (!shouldRemoveDiary || (await confirmRemoval(describeLoss(unsyncedData))))
      signOut.mutate({ shouldRemoveDiary });
  }

  // Without an account there is no signing in again, so this diary would stay locked for good.
  if (errorCode === 'account_deleted') return <AccountDeletedScreen />;
  return (
    <ScrollScreen
      onBack={goBack}
      footer={
        <>
          <RequestErrorBanner error={signOut.error} />
          <Button
            label={t(shouldRemoveDiary ? 'signOut.actionWithRemoval' : 'signOut.action')}
            variant={shouldRemoveDiary ? 'destructive' : 'primary'}
            loading={signOut.isPending || (shouldRemoveDiary && isPending)}
            onPress={() => void confirmSignOut()}
          />
        </>
      }
    >
      <ScreenIntro icon={LogOut} title={t('signOut.title')} message={t('signOut.message')} />
      <ListCard>
        <SwitchRow
          title={t('signOut.removeDiary')}
          subtitle={t('signOut.removeDiaryHint')}
          value={shouldRemoveDiary}
          onChange={setShouldRemoveDiary}
        />
      </ListCard>
      {shouldRemoveDiary && !isPending && (
        <Banner accent={hasLoss ? 'error' : 'primary'} message={describeLoss(unsyncedData)} />
      )}
    </ScrollScreen>
  );
}
