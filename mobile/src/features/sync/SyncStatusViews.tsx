import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Footnote } from '@/design/components/Footnote';
import { IconButton } from '@/design/components/IconButton';
import { Column } from '@/design/components/Layout';
import { ListRow } from '@/design/components/ListRow';
import { spacing } from '@/design/tokens';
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

/** Says in words what the icon of `SyncStatusButton` means. */
export function SyncIndicator(): ReactNode {
  const { icon, title } = useSyncSummary();
  return (
    <Column align="center" style={styles.indicator}>
      <Footnote icon={icon} text={title} />
    </Column>
  );
}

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

export function SyncRow(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, title } = useSyncSummary();
  const router = useRouter();
  return <ListRow icon={icon} title={t('title')} subtitle={title} onPress={() => router.navigate('/sync')} />;
}

const styles = StyleSheet.create({ indicator: { paddingTop: spacing.xl, paddingHorizontal: spacing.sm } });
