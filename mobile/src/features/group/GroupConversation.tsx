import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import type { Group } from '@/api/groupApi';
import { IconButton } from '@/design/components/IconButton';
import { Column } from '@/design/components/Layout';
import { Screen } from '@/design/components/Screen';
import { spacing } from '@/design/tokens';
import { useGroupPosts } from '@/queries/group';
import { Composer } from './Composer';
import { GroupErrorBanner } from './GroupErrorBanner';
import { GroupFeed } from './GroupFeed';
import { MembersCard } from './MembersCard';
import { MilestoneOffer } from './MilestoneOffer';
import { useMilestone } from './useMilestone';
import { useReadMarker } from './useReadMarker';

/** The Group tab of a member. */
export function GroupConversation({
  group,
  groupError,
}: {
  group: Group;
  groupError: Error | null;
}): ReactNode {
  const { t } = useTranslation('group');
  const router = useRouter();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const postsQuery = useGroupPosts(group.id);
  const ownMilestone = useMilestone();
  const milestone = group.shareWeightPercent ? ownMilestone : null;
  useReadMarker(group.unreadCount > 0 ? postsQuery.data?.[0]?.sequence : undefined);
  const openDetails = (): void => router.navigate('/group/details');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen
        title={group.name}
        headerAction={<IconButton label={t('details.open')} icon={Ellipsis} onPress={openDetails} />}
      >
        {!isKeyboardVisible && (
          <Column style={styles.header}>
            {(groupError ?? postsQuery.error) && postsQuery.data ? (
              <GroupErrorBanner error={groupError ?? postsQuery.error} />
            ) : (
              <MembersCard group={group} onOpenMembers={openDetails} />
            )}
          </Column>
        )}
        <GroupFeed
          group={group}
          query={postsQuery}
          footer={milestone?.isNewStep && <MilestoneOffer milestone={milestone} />}
        />
        <Composer onShareMilestone={milestone?.share} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1, paddingHorizontal: spacing.lg },
});
