import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '@/api/groupApi';
import { AppText } from '@/design/components/AppText';
import { Chevron } from '@/design/components/Chevron';
import { Column, Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import { Touchable } from '@/design/components/Touchable';
import { spacing } from '@/design/tokens';
import { MAX_GROUP_SIZE } from '@/domain/group';
import { joinLabels } from '@/i18n/joinLabels';
import { Avatar } from './Avatar';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './ModerationSheets';
import { useMemberViews, type MemberView } from './useMemberViews';

export function MemberList({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('group');
  const members = useMemberViews(group);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);

  return (
    <Section title={t('members.title', { memberCount: members.length, maxCount: MAX_GROUP_SIZE })}>
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} onPress={() => setSelectedUserId(member.userId)} />
        ))}
        {group.role === 'owner' && (
          <ListRow icon={UserPlus} title={t('invite.title')} onPress={() => setIsInviteOpen(true)} />
        )}
      </ListCard>
      {selectedMember && (
        <MemberSheet member={selectedMember} role={group.role} onClose={() => setSelectedUserId(null)} />
      )}
      {isInviteOpen && <InviteSheet group={group} onClose={() => setIsInviteOpen(false)} />}
    </Section>
  );
}

function MemberRow({ member, onPress }: { member: MemberView; onPress: () => void }): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'members' });
  const tags = [
    member.isCurrentUser && t('you'),
    member.role === 'owner' && t('owner'),
    member.isBlocked && t('blocked'),
  ];
  const content = (
    <Row gap="md" style={styles.row}>
      <Avatar member={member} />
      <Column fill>
        <AppText variant="bodyStrong">{member.name}</AppText>
        {tags.some(Boolean) && (
          <AppText variant="caption" color="secondaryText">
            {joinLabels(tags)}
          </AppText>
        )}
      </Column>
      {!member.isCurrentUser && <Chevron />}
    </Row>
  );
  if (member.isCurrentUser) return content;
  return (
    <Touchable label={joinLabels([member.name, ...tags], ', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
