import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { useGoBack } from '../navigation/useGoBack';

/**
 * Asks before Close, Android's back button or a swipe removes a screen with unsaved changes.
 * Returns the function that closes the screen without asking.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsClosing(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isClosing,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsClosing(true);
    disablePrevention();
    goBack();
  };
}
