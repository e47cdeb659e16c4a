import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useSignOut } from '@/queries/auth';
import { useGoBack } from '../navigation/useGoBack';
import { ExportFirstRow } from './ExportFirstRow';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ScreenIntro } from './ScreenIntro';
import { useDiaryRemoval } from './useDiaryRemoval';

/** For an account that was deleted elsewhere: this phone may hold the last copy of the diary. */
export function AccountDeletedScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { confirmRemoval } = useDiaryRemoval();
  const signOut = useSignOut();

  async function removeDiary(): Promise<void> {
    if (await confirmRemoval(t('deletedElsewhere.loss'))) signOut.mutate({ shouldRemoveDiary: true });
  }

  return (
    <ScrollScreen
      onBack={useGoBack()}
      footer={
        <>
          <RequestErrorBanner error={signOut.error} />
          <Button
            label={t('removal.action')}
            variant="destructive"
            loading={signOut.isPending}
            onPress={() => void removeDiary()}
          />
        </>
      }
    >
      <ScreenIntro
        icon={UserRoundX}
        title={t('deletedElsewhere.title')}
        message={t('deletedElsewhere.message')}
      />
      <ExportFirstRow />
    </ScrollScreen>
  );
}
