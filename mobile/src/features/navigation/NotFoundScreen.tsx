import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ScrollScreen } from '@/design/components/ScrollScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen>
      <EmptyState icon={Signpost} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
