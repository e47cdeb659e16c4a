import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '@/api/groupApi';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { Sheet } from '@/design/components/Sheet';
import { useToast } from '@/design/components/ToastProvider';
import { spacing } from '@/design/tokens';
import { formatInviteCode, MAX_GROUP_SIZE } from '@/domain/group';
import { useServices } from '@/providers/services';
import { useGroupMutation } from '@/queries/group';
import { useDescribeGroupError } from './useDescribeGroupError';

export function InviteSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'invite' });
  const { shareText } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const describeError = useDescribeGroupError();
  const { mutate, isPending, error } = useGroupMutation();
  if (group.inviteCode === null) return null;
  const code = formatInviteCode(group.inviteCode);

  function shareCode(): void {
    // On iOS the system's share sheet would open behind this one.
    onClose();
    shareText(t('message', { code })).catch(() => showToast({ message: t('shareFailed') }));
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed = await confirm({
      icon: RefreshCw,
      title: t('regenerate.title'),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
    });
    if (isConfirmed) mutate((groupApi) => groupApi.regenerateInviteCode());
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Card gap="sm" style={styles.card}>
        <AppText selectable variant="screenTitle" color="primary" align="center" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('hint')}
        </AppText>
      </Card>
      {group.members.length >= MAX_GROUP_SIZE && <Banner message={t('full')} />}
      {error && <Banner accent="error" message={describeError(error)} />}
      <Button label={t('share')} icon={Share} onPress={shareCode} />
      <Button
        variant="text"
        label={t('regenerate.label')}
        icon={RefreshCw}
        loading={isPending}
        onPress={() => void regenerateCode()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xl }, code: { letterSpacing: 2 } });
