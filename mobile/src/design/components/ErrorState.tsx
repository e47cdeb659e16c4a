import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
