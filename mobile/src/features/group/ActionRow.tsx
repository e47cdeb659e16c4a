import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design/components/ListRow';
import type { GroupRequest } from '@/queries/group';
import { useGroupAction } from './useGroupAction';

const ACTIONS = {
  deletePost: { icon: Trash, destructive: true },
  reportPost: { icon: ShieldAlert, destructive: false },
  block: { icon: Ban, destructive: false },
  unblock: { icon: Eye, destructive: false },
  remove: { icon: UserMinus, destructive: true },
  leave: { icon: LogOut, destructive: true },
  dissolve: { icon: Trash, destructive: true },
} satisfies Record<string, { icon: LucideIcon; destructive: boolean }>;

interface Props {
  action: keyof typeof ACTIONS;
  request: GroupRequest;
  /** The member whom the action concerns. */
  name?: string;
  onPress?: () => void;
}

/** A row that makes `request` after a confirmation. */
export function ActionRow({ action, request, name = '', onPress }: Props): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'actions' });
  const runAction = useGroupAction();
  const { icon, destructive } = ACTIONS[action];
  const getText = (key: 'label' | 'title' | 'message' | 'confirm' | 'done'): string =>
    t(`${action}.${key}`, { name });

  function startAction(): void {
    onPress?.();
    runAction({
      request,
      confirmation: {
        icon,
        destructive,
        title: getText('title'),
        message: getText('message'),
        confirmLabel: getText('confirm'),
      },
      successMessage: getText('done'),
    });
  }

  return (
    <ListRow
      icon={icon}
      accent={destructive ? 'error' : 'primary'}
      title={getText('label')}
      trailing={false}
      onPress={startAction}
    />
  );
}
