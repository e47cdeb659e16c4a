import { valibotResolver } from '@hookform/resolvers/valibot';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Footnote } from '@/design/components/Footnote';
import { useToast } from '@/design/components/ToastProvider';
import type { Timestamp } from '@/domain/dates';
import { parseExifTime } from '@/domain/photos';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { useAddPhoto, usePendingImage } from '@/queries/photos';
import type { PickedImage } from '@/services/photos/photoPicker';
import type { ActionResult } from '../forms/FormScreen';
import { FormScreen } from '../forms/FormScreen';
import { ImageSourceCard } from './ImageSourceCard';
import { PhotoFields } from './PhotoFields';
import type { PhotoFormInput, PhotoFormOutput } from './photoFormSchema';
import { createPhotoFormSchema } from './photoFormSchema';

interface ImageSource {
  sourceUri: string;
}

const imageSourceSchema = v.object({ sourceUri: v.pipe(v.string(), v.nonEmpty()) });

export function NewPhotoScreen(): ReactNode {
  const { t } = useTranslation('photos');
  const { clock, photoPicker } = useServices();
  const { timeZone } = useLocale();
  const showToast = useToast();
  const { mutateAsync: addPhoto } = useAddPhoto();
  const { pendingImage, clearPendingImage } = usePendingImage();

  function getTakenTime(image: PickedImage | null | undefined): Timestamp {
    return parseExifTime(image?.exifTime ?? null, timeZone, clock.now()) ?? clock.now();
  }

  const [initialTime] = useState(() => getTakenTime(pendingImage));
  const form = useForm<PhotoFormInput & ImageSource, unknown, PhotoFormOutput & ImageSource>({
    resolver: valibotResolver(v.intersect([createPhotoFormSchema(clock.now), imageSourceSchema])),
    defaultValues: {
      sourceUri: pendingImage?.uri ?? '',
      takenAt: initialTime,
      caption: '',
      storageMode: 'device',
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'sourceUri' });

  // The picker's copies still carry the location.
  const deletePickedImages = useEffectEvent(() => {
    clearPendingImage();
    photoPicker.deleteCachedImages();
  });
  useEffect(() => () => deletePickedImages(), []);

  function selectImage(image: PickedImage): void {
    field.onChange(image.uri);
    const isTimeEdited = form.getFieldState('takenAt').isDirty;
    if (!isTimeEdited) form.resetField('takenAt', { defaultValue: getTakenTime(image) });
  }

  async function savePhoto(values: PhotoFormOutput & ImageSource): Promise<ActionResult> {
    await addPhoto(values);
    showToast({ message: t('saved') });
    return 'completed';
  }

  return (
    <FormScreen title={t('newTitle')} form={form} onSave={savePhoto} describeError={() => t('importFailed')}>
      <ImageSourceCard
        sourceUri={field.value}
        error={fieldState.error && t('source.required')}
        onPick={selectImage}
      />
      <FormProvider {...form}>
        <PhotoFields />
      </FormProvider>
      <Footnote icon={MapPinOff} text={t('metadataFootnote')} />
    </FormScreen>
  );
}
