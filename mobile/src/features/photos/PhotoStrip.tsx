import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { getPhotoFileName } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

interface Props {
  label: string;
  photos: Photo[];
  selectedPhoto: Photo;
  onSelect: (photo: Photo) => void;
}

const ITEM_WIDTH = 72;

/** A horizontal list for choosing one photo. It opens at `selectedPhoto`. */
export function PhotoStrip({ label, photos, selectedPhoto, onSelect }: Props): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { formatDate, timeZone } = useLocale();
  const [initialIndex] = useState(photos.indexOf(selectedPhoto));

  return (
    <View role="radiogroup" aria-label={label}>
      <FlashList
        horizontal
        data={photos}
        initialScrollIndex={initialIndex}
        keyExtractor={getPhotoFileName}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: photo }) => {
          const date = toLocalDate(photo.takenAt, timeZone);
          const isSelected = photo === selectedPhoto;
          return (
            <Touchable
              role="radio"
              label={t('photoOf', { date: formatDate(date, 'dayMonthYear') })}
              aria-checked={isSelected}
              onPress={() => onSelect(photo)}
              style={styles.item}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <PhotoFrame>
                  <PhotoImage photo={photo} size="thumbnail" />
                </PhotoFrame>
              </View>
              <AppText
                variant="small"
                color={isSelected ? 'primary' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {formatDate(date, 'shortDayMonth')}
              </AppText>
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { width: ITEM_WIDTH, gap: 2 },
  ring: { padding: 2, borderRadius: radii.md + 4, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
