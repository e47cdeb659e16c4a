import { useTranslation } from 'react-i18next';
import { useToast } from '@/design/components/ToastProvider';

/** Returns the handler for a local write that fails outside a form. */
export function useWriteErrorToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ message: t('saveFailed') });
}
