import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group, GroupPost } from '@/api/groupApi';
import { ListCard } from '@/design/components/ListCard';
import { Sheet } from '@/design/components/Sheet';
import { ActionRow } from './ActionRow';
import type { MemberView } from './useMemberViews';

interface SheetProps {
  /** The role of the signed-in user. */
  role: Group['role'];
  onClose: () => void;
}

export function PostSheet({
  post,
  author,
  role,
  onClose,
}: SheetProps & { post: GroupPost; author: MemberView }): ReactNode {
  const { t } = useTranslation('group');
  const { name, isCurrentUser } = author;
  return (
    <Sheet title={isCurrentUser ? t('feed.ownPost') : t('feed.postBy', { name })} onClose={onClose}>
      <ListCard>
        {!isCurrentUser && (
          <ActionRow
            action="reportPost"
            request={(groupApi) => groupApi.reportPost(post.id)}
            onPress={onClose}
          />
        )}
        {!isCurrentUser && <BlockRow member={author} onPress={onClose} />}
        {(isCurrentUser || role === 'owner') && (
          <ActionRow
            action="deletePost"
            request={(groupApi) => groupApi.deletePost(post.id)}
            onPress={onClose}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

export function MemberSheet({ member, role, onClose }: SheetProps & { member: MemberView }): ReactNode {
  return (
    <Sheet title={member.name} onClose={onClose}>
      <ListCard>
        <BlockRow member={member} onPress={onClose} />
        {role === 'owner' && (
          <ActionRow
            action="remove"
            name={member.name}
            request={(groupApi) => groupApi.removeMember(member.userId)}
            onPress={onClose}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

function BlockRow({ member, onPress }: { member: MemberView; onPress: () => void }): ReactNode {
  const { userId, name, isBlocked } = member;
  return (
    <ActionRow
      action={isBlocked ? 'unblock' : 'block'}
      name={name}
      request={(groupApi) => (isBlocked ? groupApi.unblockMember(userId) : groupApi.blockMember(userId))}
      onPress={onPress}
    />
  );
}
