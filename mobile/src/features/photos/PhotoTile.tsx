import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii, spacing } from '@/design/tokens';
import { getPhotoStatus, type Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { PHOTO_STATUS_STYLES } from './photoStatusStyles';

export function PhotoTile({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const locale = useLocale();
  const router = useRouter();
  const date = toLocalDate(photo.takenAt, locale.timeZone);
  const status = getPhotoStatus(photo);
  const { icon: StatusIcon, accent } = PHOTO_STATUS_STYLES[status];
  const label = joinLabels(
    [t('photoOf', { date: locale.formatDate(date, 'dayMonthYear') }), photo.caption, t(`statuses.${status}`)],
    ', ',
  );

  return (
    <Touchable label={label} onPress={() => router.navigate(`/photos/${photo.id}`)} style={styles.tile}>
      <PhotoFrame>
        <PhotoImage photo={photo} size="thumbnail" />
        <View style={[styles.badge, { backgroundColor: colors[`${accent}Tint`] }]}>
          <StatusIcon size={15} color={colors[accent]} />
        </View>
      </PhotoFrame>
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {locale.formatDate(date, 'shortDayMonth')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  badge: { position: 'absolute', right: 6, bottom: 6, padding: 6, borderRadius: radii.pill },
});
