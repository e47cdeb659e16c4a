import { useTranslation } from 'react-i18next';
import { useToast } from '@/design/components/ToastProvider';
import { useServices } from '@/providers/services';
import { useSaveAppLockEnabled } from '@/queries/appLock';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';

/** Returns a function that turns the lock on or off, after the phone has confirmed that its owner asks for it. */
export function useSetAppLock(): (isEnabled: boolean) => void {
  const { t } = useTranslation('appLock');
  const { deviceLock } = useServices();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const { mutateAsync: saveEnabled } = useSaveAppLockEnabled();

  async function setAppLock(isEnabled: boolean): Promise<void> {
    if (await deviceLock.isEnrolled()) {
      if (await deviceLock.authenticate(t('confirmPrompt'))) await saveEnabled(isEnabled);
    } else if (isEnabled) {
      showToast({ message: t('notEnrolled') });
    } else {
      await saveEnabled(false);
    }
  }

  return (isEnabled) => void setAppLock(isEnabled).catch(showWriteError);
}
