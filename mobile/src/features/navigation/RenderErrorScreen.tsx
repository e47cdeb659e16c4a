import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/design/components/ErrorState';
import { ScrollScreen } from '@/design/components/ScrollScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ErrorState
        title={t('renderError.title')}
        message={t('renderError.message')}
        onRetry={() => void retry()}
      />
    </ScrollScreen>
  );
}
