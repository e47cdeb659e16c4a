import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { useServices } from '@/providers/services';
import { useProfile } from '@/queries/profile';
import { useReminderState } from '@/queries/reminders';

/** Appears only while reminders are switched on but cannot be delivered. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { notifications, openSystemSettings } = useServices();
  const { reminderEnabled } = useProfile();
  const { data, isError, refetch } = useReminderState();

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission(t('title'));
    await refetch();
  }

  if (!reminderEnabled) return null;
  if (isError) {
    return (
      <Banner
        accent="photo"
        icon={BellOff}
        message={t('schedulingFailed')}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!data || data.permission === 'granted') return null;

  const action =
    data.permission === 'askable'
      ? { label: t('allow'), onPress: () => void requestPermission() }
      : { label: t('common:openSystemSettings'), onPress: () => void openSystemSettings() };
  return <Banner accent="photo" icon={BellOff} message={t('permissionMissing')} action={action} />;
}
