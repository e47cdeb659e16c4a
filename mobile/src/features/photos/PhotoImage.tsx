import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ApiError } from '@/api/apiError';
import { AppText } from '@/design/components/AppText';
import { Column } from '@/design/components/Layout';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { getPhotoStatus } from '@/domain/photos';
import type { PhotoSize } from '@/queries/photos';
import { usePhotoUri } from '@/queries/photos';

interface Props {
  photo: Photo;
  size: PhotoSize;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with the photo, or with the reason why there is none. */
export function PhotoImage({ photo, size, contentFit = 'cover' }: Props): ReactNode {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const { data: uri, error, isPending } = usePhotoUri(photo, size);

  if (uri) {
    // The default cache policy would copy the photo to a disk cache that outlives its deletion.
    return (
      <Image
        testID="photo-image"
        accessibilityLabel=""
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit={contentFit}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    );
  }
  if (isPending) {
    return (
      size === 'full' && (
        <ActivityIndicator aria-hidden color={colors.secondaryText} style={StyleSheet.absoluteFill} />
      )
    );
  }

  const isAwaitingUpload = getPhotoStatus(photo) === 'remote';
  const problem =
    error instanceof ApiError ? 'notDownloaded' : isAwaitingUpload ? 'notUploaded' : 'fileMissing';
  const Icon = problem === 'fileMissing' ? ImageOff : CloudOff;
  return (
    <Column gap="sm" align="center" justify="center" style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon size={28} color={colors.secondaryText} />
      {size === 'full' && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t(`problems.${problem}`)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ image: { pointerEvents: 'none' }, placeholder: { padding: spacing.xl } });
