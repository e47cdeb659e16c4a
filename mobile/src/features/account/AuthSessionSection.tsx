import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { IconButton } from '@/design/components/IconButton';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import type { Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import { formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useRevokeAuthSession } from '@/queries/credentials';
import type { Credentials } from '@/queries/credentials';
import { RequestErrorBanner } from './RequestErrorBanner';

export function AuthSessionSection({ authSessions }: Pick<Credentials, 'authSessions'>): ReactNode {
  const { t } = useTranslation('account');
  const { t: translateCommon } = useTranslation();
  const { timeZone, today } = useLocale();
  const confirm = useConfirm();
  const revocation = useRevokeAuthSession();

  async function revokeSession(id: string, deviceName: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sessions.confirmTitle', { deviceName }),
      message: t('sessions.confirmMessage'),
      icon: LogOut,
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) revocation.mutate(id);
  }

  function describeActivity(lastUsedAt: Timestamp): string {
    return t('sessions.lastActive', {
      day: formatRelativeDay(toLocalDate(lastUsedAt, timeZone), today, translateCommon),
    });
  }

  return (
    <Section title={t('sessions.title')}>
      <ListCard>
        {authSessions.map(({ id, deviceName, isCurrent, lastUsedAt }) => (
          <ListRow
            key={id}
            icon={Smartphone}
            accent="injection"
            title={deviceName}
            subtitle={isCurrent ? t('sessions.current') : describeActivity(lastUsedAt)}
            trailing={
              !isCurrent && (
                <IconButton
                  label={t('sessions.signOutNamed', { deviceName })}
                  icon={LogOut}
                  variant="tinted"
                  disabled={revocation.isPending}
                  onPress={() => void revokeSession(id, deviceName)}
                />
              )
            }
          />
        ))}
      </ListCard>
      <RequestErrorBanner error={revocation.error} />
    </Section>
  );
}
