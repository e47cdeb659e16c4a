import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/apiError';
import type { Photo } from '@/domain/photos';
import { useServices } from '@/providers/services';
import { PhotoFileMissingError, usePhoto, useUpdatePhoto } from '@/queries/photos';
import { FormLoader } from '../forms/FormLoader';
import type { ActionResult } from '../forms/FormScreen';
import { FormScreen } from '../forms/FormScreen';
import { PhotoFields } from './PhotoFields';
import type { PhotoFormInput, PhotoFormOutput } from './photoFormSchema';
import { createPhotoFormSchema } from './photoFormSchema';
import { formPreviewStyle, PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

function EditPhotoForm({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { clock } = useServices();
  const { mutateAsync: updatePhoto } = useUpdatePhoto(photo);
  const form = useForm<PhotoFormInput, unknown, PhotoFormOutput>({
    resolver: valibotResolver(createPhotoFormSchema(clock.now)),
    defaultValues: {
      takenAt: photo.takenAt,
      caption: photo.caption ?? '',
      storageMode: photo.isMovingToDevice ? 'device' : photo.storageMode,
    },
  });

  async function savePhoto(values: PhotoFormOutput): Promise<ActionResult> {
    await updatePhoto(values);
    return 'completed';
  }

  function describeError(error: unknown): string {
    if (error instanceof PhotoFileMissingError) return t('moveErrors.fileMissing');
    return t(error instanceof ApiError ? 'moveErrors.downloadFailed' : 'common:saveFailed');
  }

  return (
    <FormScreen title={t('editTitle')} form={form} onSave={savePhoto} describeError={describeError}>
      <PhotoFrame style={formPreviewStyle}>
        <PhotoImage photo={photo} size="thumbnail" />
      </PhotoFrame>
      <FormProvider {...form}>
        <PhotoFields />
      </FormProvider>
    </FormScreen>
  );
}

export function EditPhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FormLoader query={usePhoto(id)}>{(photo) => <EditPhotoForm photo={photo} />}</FormLoader>;
}
