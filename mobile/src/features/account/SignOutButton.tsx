import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { useSignOut } from '@/queries/auth';
import { RequestErrorBanner } from './RequestErrorBanner';

/** The way out of a screen that cannot reach Settings. It deletes nothing. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <>
      <RequestErrorBanner error={signOut.error} />
      <Button
        label={t('signOut.action')}
        variant="text"
        loading={signOut.isPending}
        onPress={() => signOut.mutate({ shouldRemoveDiary: false })}
      />
    </>
  );
}
