import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupState } from '@/api/groupApi';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Illustration } from '@/design/components/Illustration';
import { Column } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { TitledMessage } from '@/design/components/TitledMessage';
import { spacing } from '@/design/tokens';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import { MAX_GROUP_SIZE } from '@/domain/group';
import { useGroupAction } from './useGroupAction';

/** The Group tab of a user without a group. */
export function GroupIntro({ departureReason }: Pick<GroupState, 'departureReason'>): ReactNode {
  const { t } = useTranslation('group');
  const router = useRouter();
  const isCompact = useIsCompactLayout();
  const runAction = useGroupAction();
  return (
    <>
      {departureReason && (
        <Banner
          message={t(`departure.${departureReason}`)}
          action={{
            label: t('departure.dismiss'),
            onPress: () => runAction({ request: (groupApi) => groupApi.dismissDeparture() }),
          }}
        />
      )}
      <Column gap="md" justify="center" style={styles.summary}>
        {!departureReason && !isCompact && <Illustration icon={Users} />}
        <TitledMessage title={t('intro.title')} message={t('intro.message', { maxCount: MAX_GROUP_SIZE })} />
      </Column>
      <ListCard>
        <ListRow icon={Eye} title={t('intro.visibleTitle')} subtitle={t('intro.visible')} />
        <ListRow icon={Lock} accent="checkIn" title={t('intro.privateTitle')} subtitle={t('intro.private')} />
      </ListCard>
      <Button label={t('create.title')} onPress={() => router.navigate('/group/new')} />
      <Button variant="secondary" label={t('join.title')} onPress={() => router.navigate('/group/join')} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, paddingHorizontal: spacing.sm } });
