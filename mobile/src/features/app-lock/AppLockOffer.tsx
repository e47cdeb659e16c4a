import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '@/design/components/OfferCard';
import { useIsAppLockEnabled, useSaveAppLockEnabled } from '@/queries/appLock';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { useSetAppLock } from './useSetAppLock';

/** A card for Home that disappears for good with either answer. */
export function AppLockOffer(): ReactNode {
  const { t } = useTranslation('appLock');
  const { data: isEnabled } = useIsAppLockEnabled();
  const { mutate: saveEnabled } = useSaveAppLockEnabled();
  const setAppLock = useSetAppLock();
  const showWriteError = useWriteErrorToast();
  if (isEnabled !== null) return null;

  return (
    <OfferCard
      icon={LockKeyhole}
      title={t('offer.title')}
      message={t('offer.message')}
      acceptAction={{ label: t('offer.accept'), onPress: () => setAppLock(true) }}
      declineAction={{
        label: t('offer.decline'),
        onPress: () => saveEnabled(false, { onError: showWriteError }),
      }}
    />
  );
}
