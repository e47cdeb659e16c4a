import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import type { Photo } from '@/domain/photos';
import { useAccount } from '@/providers/account';

export function PhotoThumbnail({ photo }: { photo: Photo }): ReactNode {
  const { loadPhotoFile, photoFiles } = useAccount();
  const { colors } = useTheme();
  const { data: uri } = useQuery({
    queryKey: ['reportThumbnail', photo.id],
    async queryFn() {
      const fileName = await loadPhotoFile(photo);
      return fileName && photoFiles.getThumbnailUri(fileName);
    },
  });
  return (
    <Image
      source={uri}
      alt=""
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.photoTint }]}
    />
  );
}
