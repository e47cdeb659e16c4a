import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import type { Photo } from '@/domain/photos';
import { getPhotoStatus } from '@/domain/photos';
import { useRetryUploads } from '@/queries/photos';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';

const EXPLAINED_ERROR_CODES = [
  'photo_quota_exceeded',
  'photo_too_large',
  'photo_not_jpeg',
  'file_missing',
] as const;

/** Renders nothing unless the upload of one of `photos` has failed. */
export function UploadFailureBanner({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { mutate: retryUploads } = useRetryUploads();
  const showWriteError = useWriteErrorToast();
  const failedPhotos = photos.filter((photo) => getPhotoStatus(photo) === 'failed');
  if (failedPhotos.length === 0) return null;

  const reason = EXPLAINED_ERROR_CODES.find((code) =>
    failedPhotos.some((photo) => photo.uploadErrorCode === code),
  );
  return (
    <Banner
      accent="error"
      icon={CloudAlert}
      message={`${t('uploadFailed', { count: failedPhotos.length })} ${t(`uploadErrors.${reason ?? 'other'}`)}`}
      action={{
        label: t('common:retry'),
        onPress: () => retryUploads(undefined, { onError: showWriteError }),
      }}
    />
  );
}
