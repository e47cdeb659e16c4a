import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { LoadingState } from '@/design/components/LoadingState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useAccount } from '@/providers/account';
import { useCredentials } from '@/queries/credentials';
import type { Credentials } from '@/queries/credentials';
import { useGoBack } from '../navigation/useGoBack';
import { AuthSessionSection } from './AuthSessionSection';
import { CredentialsError } from './CredentialsError';
import { PasskeySection } from './PasskeySection';

function CredentialSections({ hasPassword, passkeys, authSessions }: Credentials): ReactNode {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const router = useRouter();
  return (
    <>
      <ListCard>
        <ListRow
          icon={Mail}
          title={t('changeEmail.title')}
          subtitle={email}
          onPress={() => router.navigate('/account/email')}
        />
        <ListRow
          icon={KeyRound}
          title={t(hasPassword ? 'changePassword.title' : 'changePassword.firstTitle')}
          onPress={() => router.navigate('/account/password')}
        />
      </ListCard>
      <PasskeySection passkeys={passkeys} hasPassword={hasPassword} />
      <AuthSessionSection authSessions={authSessions} />
    </>
  );
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { data, error, isPending, refetch } = useCredentials();
  return (
    <ScrollScreen title={t('security.title')} onBack={useGoBack()}>
      {isPending && <LoadingState />}
      {error ? (
        <CredentialsError error={error} onRetry={() => void refetch()} />
      ) : (
        data && <CredentialSections {...data} />
      )}
    </ScrollScreen>
  );
}
