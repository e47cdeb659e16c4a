import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design/components/IconButton';
import { useSyncSummary } from './useSyncSummary';

/** For Home's header. Its icon tells "saved on this phone" from "synced". */
export function SyncStatusButton(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, title } = useSyncSummary();
  const router = useRouter();
  return (
    <IconButton
      label={`${t('title')}: ${title}`}
      icon={icon}
      variant="onHeader"
      onPress={() => router.navigate('/sync')}
    />
  );
}
