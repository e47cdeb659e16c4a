import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { UnsyncedData } from '@/db/repositories/unsyncedData';
import { useConfirm } from '@/design/components/ConfirmProvider';

interface DiaryRemoval {
  /** States what a removal would destroy. `unsyncedData` is null if the diary cannot be read. */
  describeLoss: (unsyncedData: UnsyncedData | null) => string;
  confirmRemoval: (message: string) => Promise<boolean>;
}

export function useDiaryRemoval(): DiaryRemoval {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  return {
    describeLoss(unsyncedData) {
      if (!unsyncedData) return t('removal.unknownLoss');
      const losses = (['changeCount', 'devicePhotoCount', 'pendingUploadCount'] as const)
        .filter((name) => unsyncedData[name] > 0)
        .map((name) => t(`removal.${name}`, { count: unsyncedData[name] }));
      return losses.length === 0 ? t('removal.noLoss') : t('removal.loss', { losses: losses.join(', ') });
    },
    confirmRemoval: (message) =>
      confirm({
        title: t('removal.title'),
        message,
        icon: Trash,
        confirmLabel: t('removal.confirm'),
        destructive: true,
      }),
  };
}
