import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '@/api/groupApi';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { Footnote } from '@/design/components/Footnote';
import { IconButton } from '@/design/components/IconButton';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook } from '@/design/theme';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import { MAX_GROUP_SIZE } from '@/domain/group';
import { Avatar } from './Avatar';
import { InviteSheet } from './InviteSheet';
import { useMemberViews } from './useMemberViews';

const MAX_AVATAR_COUNT = 4;

export function MembersCard({
  group,
  onOpenMembers,
}: {
  group: Group;
  onOpenMembers: () => void;
}): ReactNode {
  const { t } = useTranslation('group');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const members = useMemberViews(group);
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const counts = { memberCount: members.length, maxCount: MAX_GROUP_SIZE };
  const inviteProps = { label: t('invite.open'), icon: UserPlus, onPress: () => setIsInviteOpen(true) };

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Touchable label={t('members.title', counts)} onPress={onOpenMembers} style={styles.members}>
          <Row style={styles.avatars}>
            {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
              <Avatar key={member.userId} member={member} style={styles.avatar} />
            ))}
          </Row>
          <Column fill>
            <AppText variant="caption" color="secondaryText">
              {t('members.count', counts)}
            </AppText>
          </Column>
          {group.role === 'member' && <Chevron />}
        </Touchable>
        {group.role === 'owner' &&
          (isCompact && members.length > 1 ? (
            <IconButton variant="tinted" {...inviteProps} />
          ) : (
            <PillButton {...inviteProps} />
          ))}
      </Row>
      {!isCompact && <Footnote icon={Lock} text={t('privacyNote')} />}
      {isInviteOpen && <InviteSheet group={group} onClose={() => setIsInviteOpen(false)} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  members: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  avatars: { paddingLeft: spacing.sm },
  avatar: { marginLeft: -spacing.sm, boxShadow: `0 0 0 2px ${colors.surface}` },
}));
