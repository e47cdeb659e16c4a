import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design/components/ListRow';
import { useSyncSummary } from './useSyncSummary';

export function SyncRow(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, title } = useSyncSummary();
  const router = useRouter();
  return <ListRow icon={icon} title={t('title')} subtitle={title} onPress={() => router.navigate('/sync')} />;
}
