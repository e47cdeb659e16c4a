import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { useServices } from '@/providers/services';
import type { PhotoSource, PickedImage } from '@/services/photos/photoPicker';
import { formPreviewStyle, PhotoFrame } from './PhotoFrame';
import { PhotosIllustration } from './PhotosIllustration';

interface Props {
  /** Empty until an image is picked. */
  sourceUri: string;
  error: string | undefined;
  onPick: (image: PickedImage) => void;
}

export function ImageSourceCard({ sourceUri, error, onPick }: Props): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { openSystemSettings, photoPicker } = useServices();
  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) return 'denied';
      const image = await photoPicker.pickImage(source);
      if (image) onPick(image);
      return 'finished';
    },
  });
  const settingsAction = { label: t('common:openSystemSettings'), onPress: () => void openSystemSettings() };

  return (
    <Card gap="lg">
      <Column align="center">
        {sourceUri === '' ? (
          <PhotosIllustration />
        ) : (
          <PhotoFrame style={formPreviewStyle}>
            <Image
              accessible
              accessibilityLabel={t('source.preview')}
              source={{ uri: sourceUri }}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          </PhotoFrame>
        )}
      </Column>
      <Row gap="sm" justify="center" wrap>
        <PillButton
          label={t('source.camera')}
          icon={Camera}
          accent="photo"
          onPress={() => picking.mutate('camera')}
        />
        <PillButton
          label={t('source.gallery')}
          icon={Images}
          accent="photo"
          onPress={() => picking.mutate('gallery')}
        />
      </Row>
      <FieldError message={error} />
      {picking.data === 'denied' && (
        <Banner icon={CameraOff} message={t('source.cameraDenied')} action={settingsAction} />
      )}
      {picking.isError && <Banner accent="error" message={t('source.failed')} action={settingsAction} />}
    </Card>
  );
}
