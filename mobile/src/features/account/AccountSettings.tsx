import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import { useAccount } from '@/providers/account';
import { AppLockRow } from '../app-lock/AppLockRow';
import { SyncRow } from '../sync/SyncRow';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const router = useRouter();
  return (
    <Section title={t('settingsTitle')}>
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title={t('security.title')}
          subtitle={email}
          onPress={() => router.navigate('/account/security')}
        />
        <AppLockRow />
        <SyncRow />
      </ListCard>
    </Section>
  );
}
