import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/design/components/AppText';
import { ErrorState } from '@/design/components/ErrorState';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Layout';
import { LoadingState } from '@/design/components/LoadingState';
import { Screen } from '@/design/components/Screen';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { ThemeContext, themes } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { getPhotoFileName, type Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { usePhotos } from '@/queries/photos';
import { EntryMissingState } from '../forms/EntryMissingState';
import { useGoBack } from '../navigation/useGoBack';
import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';
import { useConfirmedPhotoDelete } from './useConfirmedPhotoDelete';

interface Selection {
  fileName: string;
  /** Used once the selected photo is deleted, so that the next one takes its index. */
  index: number;
}

function PhotoViewer({ photos, initialId }: { photos: Photo[]; initialId: string }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const goBack = useGoBack();
  const confirmDelete = useConfirmedPhotoDelete();

  function createSelection(index: number): Selection {
    const selectedPhoto = photos[index];
    return { fileName: selectedPhoto ? getPhotoFileName(selectedPhoto) : '', index };
  }

  const [selection, setSelection] = useState(() =>
    createSelection(photos.findIndex(({ id }) => id === initialId)),
  );
  const selectedIndex = photos.findIndex((candidate) => getPhotoFileName(candidate) === selection.fileName);
  const index = selectedIndex === -1 ? Math.min(selection.index, photos.length - 1) : selectedIndex;
  const photo = photos[index];
  const selectIndex = (nextIndex: number): void => setSelection(createSelection(nextIndex));

  async function deleteAndAdvance(deletedPhoto: Photo): Promise<void> {
    if ((await confirmDelete(deletedPhoto)) === 'completed' && photos.length === 1) goBack();
  }

  if (!photo) {
    return (
      <ScrollScreen onClose={goBack}>
        <EntryMissingState />
      </ScrollScreen>
    );
  }

  const date = toLocalDate(photo.takenAt, locale.timeZone);
  return (
    <Screen
      title={formatRecentDate(date, 'shortDayMonth', locale)}
      onClose={goBack}
      headerAction={
        <>
          <IconButton
            label={t('editTitle')}
            icon={Pencil}
            onPress={() => router.navigate(`/photos/edit/${photo.id}`)}
          />
          <IconButton label={t('common:delete')} icon={Trash} onPress={() => void deleteAndAdvance(photo)} />
        </>
      }
    >
      <PhotoPager
        photos={photos}
        index={index}
        label={t('photoOf', { date: locale.formatDate(date, 'dayMonthYear') })}
        onIndexChange={selectIndex}
      />
      <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.detailsContent}>
        <PhotoDetails photo={photo} />
      </ScrollView>
      <Row justify="space-between" style={[styles.pagination, { paddingBottom: insets.bottom + spacing.sm }]}>
        <IconButton
          label={t('viewer.newer')}
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <AppText variant="caption" color="secondaryText" tabular>
          {t('viewer.position', { position: index + 1, total: photos.length })}
        </AppText>
        <IconButton
          label={t('viewer.older')}
          icon={ChevronRight}
          disabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </Row>
    </Screen>
  );
}

/** Always dark, like the phone's own gallery. */
export function PhotoViewerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const photosQuery = usePhotos();
  return (
    <ThemeContext value={themes.dark}>
      {isFocused && <StatusBar style="light" />}
      {photosQuery.data ? (
        <PhotoViewer photos={photosQuery.data} initialId={id} />
      ) : (
        <ScrollScreen onClose={goBack}>
          {photosQuery.isError ? <ErrorState onRetry={() => void photosQuery.refetch()} /> : <LoadingState />}
        </ScrollScreen>
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '30%' },
  detailsContent: { padding: spacing.lg, paddingBottom: spacing.sm },
  pagination: { paddingHorizontal: spacing.lg },
});
