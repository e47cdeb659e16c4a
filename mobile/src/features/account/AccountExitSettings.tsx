import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';

/** The last card of Settings. */
export function AccountExitSettings(): ReactNode {
  const { t } = useTranslation('account');
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        onPress={() => router.navigate('/account/sign-out')}
      />
      <ListRow
        icon={UserRoundX}
        accent="error"
        title={t('deletion.title')}
        onPress={() => router.navigate('/account/delete')}
      />
    </ListCard>
  );
}
