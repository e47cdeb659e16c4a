import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useIsAppLockEnabled } from '@/queries/appLock';
import { useSetAppLock } from './useSetAppLock';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation('appLock');
  const { data: isEnabled } = useIsAppLockEnabled();
  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('title')}
      subtitle={t('hint')}
      value={isEnabled === true}
      onChange={useSetAppLock()}
    />
  );
}
