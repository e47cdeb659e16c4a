import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingChange } from '@/db/repositories/pendingChanges';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { useLocale } from '@/providers/LocaleProvider';
import { useDiscardChange } from '@/queries/sync';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { describeChange } from './describeChange';

function getReasonKey({ rejectionCode }: PendingChange): 'invalidField' | 'diaryFull' | 'malformed' {
  if (rejectionCode === 'invalid_field') return 'invalidField';
  return rejectionCode === 'diary_full' ? 'diaryFull' : 'malformed';
}

export function RejectedChangeCard({ change }: { change: PendingChange }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const router = useRouter();
  const confirm = useConfirm();
  const showWriteError = useWriteErrorToast();
  const discard = useDiscardChange();
  const description = describeChange(change, useLocale());

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t(change.entity === 'photo' ? 'rejected.discardPhotoMessage' : 'rejected.discardMessage'),
      confirmLabel: t('rejected.discard'),
      destructive: true,
    });
    if (isConfirmed) discard.mutate(change, { onError: showWriteError });
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="bodyStrong">{t(`entities.${change.entity}`)}</AppText>
        <AppText numberOfLines={2}>{description?.summary ?? t('common:deleted')}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`rejected.${getReasonKey(change)}`)}
        </AppText>
      </Column>
      <Row gap="sm" wrap>
        {description && (
          <PillButton
            label={t('common:edit')}
            icon={Pencil}
            onPress={() => router.navigate(description.editHref)}
          />
        )}
        <PillButton
          label={t('rejected.discard')}
          icon={Trash}
          accent="error"
          onPress={() => void confirmDiscard()}
        />
      </Row>
    </Card>
  );
}
