import { useRouter } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/design/components/Footnote';
import { IconButton } from '@/design/components/IconButton';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import type { Credentials } from '@/queries/credentials';

export function PasskeySection({ passkeys, hasPassword }: Omit<Credentials, 'authSessions'>): ReactNode {
  const { t } = useTranslation('account');
  const { isSupported } = useServices().passkeys;
  const { formatDate, timeZone } = useLocale();
  const router = useRouter();
  const isOnlyCredential = !hasPassword && passkeys.length === 1;
  if (!isSupported && passkeys.length === 0) return null;

  return (
    <Section title={t('passkeys.title')}>
      <ListCard>
        {passkeys.map(({ id, deviceName, createdAt }) => (
          <ListRow
            key={id}
            icon={FingerprintPattern}
            accent="checkIn"
            title={deviceName}
            subtitle={t('passkeys.createdAt', {
              date: formatDate(toLocalDate(createdAt, timeZone), 'dayMonthYear'),
            })}
            trailing={
              !isOnlyCredential && (
                <IconButton
                  label={t('passkeys.removeNamed', { deviceName })}
                  icon={Trash}
                  variant="plain"
                  onPress={() => router.navigate({ pathname: '/account/remove-passkey', params: { id } })}
                />
              )
            }
          />
        ))}
        {isSupported && (
          <ListRow
            icon={Plus}
            title={t('passkeys.add')}
            subtitle={t('passkeys.addHint')}
            onPress={() => router.navigate('/account/add-passkey')}
          />
        )}
      </ListCard>
      {isOnlyCredential && <Footnote text={t('errors.last_credential')} />}
    </Section>
  );
}
