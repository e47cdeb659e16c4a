import { useTranslation } from 'react-i18next';
import type { Group, GroupMember } from '@/api/groupApi';
import type { Accent } from '@/design/theme';
import { useProfile } from '@/queries/profile';

export interface MemberView extends GroupMember {
  name: string;
  accent: Accent;
  isCurrentUser: boolean;
}

const AVATAR_ACCENTS: Accent[] = ['primary', 'injection', 'checkIn', 'photo'];

export function useMemberViews(group: Group): MemberView[] {
  const { t } = useTranslation('group');
  const profile = useProfile();
  return group.members.map((member, index) => {
    const isCurrentUser = member.userId === profile.id;
    return {
      ...member,
      name: isCurrentUser ? profile.displayName : (member.displayName ?? t('members.unnamed')),
      accent: AVATAR_ACCENTS[index % AVATAR_ACCENTS.length] ?? 'primary',
      isCurrentUser,
    };
  });
}
