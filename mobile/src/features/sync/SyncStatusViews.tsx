import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Footnote } from '@/design/components/Footnote';
import { ListRow } from '@/design/components/ListRow';
import { Touchable } from '@/design/components/Touchable';
import { MIN_TARGET_SIZE } from '@/design/tokens';
import { useSyncSummary } from './useSyncSummary';

/** A quiet line for Home that tells "saved on this phone" from "synced". */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, title } = useSyncSummary();
  const router = useRouter();
  return (
    <Touchable
      label={`${t('title')}: ${title}`}
      onPress={() => router.navigate('/sync')}
      style={styles.indicator}
    >
      <Footnote icon={icon} text={title} />
    </Touchable>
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

const styles = StyleSheet.create({
  indicator: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
