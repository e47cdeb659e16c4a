import { useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';

export function ExportFirstRow(): ReactNode {
  const { t } = useTranslation('account');
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        icon={Share}
        title={t('deletion.exportFirst')}
        subtitle={t('deletion.exportHint')}
        onPress={() => router.navigate('/export')}
      />
    </ListCard>
  );
}
