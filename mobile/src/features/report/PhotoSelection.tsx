import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { CheckCircle } from '@/design/components/CheckCircle';
import { Footnote } from '@/design/components/Footnote';
import { Touchable } from '@/design/components/Touchable';
import { MAX_GRID_FONT_SCALE, spacing } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { MAX_REPORT_PHOTO_COUNT } from '@/domain/report';
import { useLocale } from '@/providers/LocaleProvider';
import { PhotoFrame } from '../photos/PhotoFrame';
import { PhotoImage } from '../photos/PhotoImage';
import { formatEntryDate } from './pdf/reportLocale';

interface Props {
  candidates: Photo[];
  selectedPhotos: Photo[];
  onChange: (selectedIds: string[]) => void;
}

const TILE_WIDTH = 96;

export function PhotoSelection({ candidates, selectedPhotos, onChange }: Props): ReactNode {
  const { t } = useTranslation('report');
  const locale = useLocale();
  if (candidates.length === 0) return <Banner message={t('photoPicker.empty')} />;

  const selectedIds = selectedPhotos.map(({ id }) => id);
  const isFull = selectedIds.length >= MAX_REPORT_PHOTO_COUNT;
  const remoteDates = selectedPhotos
    .filter(({ localUri }) => localUri === null)
    .map(({ takenAt }) => formatEntryDate(takenAt, locale));

  function renderPhoto({ item: photo }: { item: Photo }): ReactElement {
    const isSelected = selectedIds.includes(photo.id);
    const date = formatEntryDate(photo.takenAt, locale);
    return (
      <Touchable
        label={t('photoPicker.photo', { date })}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        onPress={() =>
          onChange(isSelected ? selectedIds.filter((id) => id !== photo.id) : [...selectedIds, photo.id])
        }
        style={styles.tile}
      >
        <PhotoFrame>
          <PhotoImage photo={photo} size="thumbnail" />
        </PhotoFrame>
        <View style={styles.check}>
          <CheckCircle checked={isSelected} />
        </View>
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {date}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card>
      <FlatList
        horizontal
        data={candidates}
        renderItem={renderPhoto}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
      {isFull && <Footnote text={t('photoPicker.limit', { maxCount: MAX_REPORT_PHOTO_COUNT })} />}
      {remoteDates.length > 0 && (
        <Footnote
          icon={CloudDownload}
          text={t('photoPicker.notOnPhone', { dates: remoteDates.join(', ') })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  tile: { width: TILE_WIDTH, gap: spacing.xs },
  check: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
