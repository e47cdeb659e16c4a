import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { useSyncSummary } from './useSyncSummary';

/** Renders nothing unless sync needs the user's attention. */
export function SyncProblemBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, message, problem } = useSyncSummary();
  const router = useRouter();
  if (!problem) return null;
  const openDetails = (): void =>
    router.navigate(problem === 'accountDeleted' ? '/account/deleted' : '/sync');
  return (
    <Banner
      accent="photo"
      icon={icon}
      message={message}
      action={{ label: t('showDetails'), onPress: openDetails }}
    />
  );
}
