import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { useGoBack } from '../navigation/useGoBack';

export function EntryMissingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('entryMissing.title')} message={t('entryMissing.message')}>
      <Button label={t('back')} onPress={useGoBack()} />
    </EmptyState>
  );
}
