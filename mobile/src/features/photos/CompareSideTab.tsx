import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useNearestWeightEntry } from '@/queries/photos';
import { useProfile } from '@/queries/profile';

interface Props {
  side: 'left' | 'right';
  photo: Photo;
  isActive: boolean;
  onPress: () => void;
}

/** Names one side's photo, and makes the strip below choose for that side. */
export function CompareSideTab({ side, photo, isActive, onPress }: Props): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { formatDate, formatWeight, timeZone } = useLocale();
  const { weightUnit } = useProfile();
  const { data: weightEntry } = useNearestWeightEntry(photo.takenAt);
  const date = formatDate(toLocalDate(photo.takenAt, timeZone), 'shortDayMonthYear');
  const weight = weightEntry ? formatWeight(weightEntry.weightKg, weightUnit) : t('compare.noWeight');
  return (
    <Touchable
      role="tab"
      label={`${t(`compare.${side}`)}, ${date}, ${weight}`}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <AppText variant="label" align="center">
        {date}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {weight}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  activeTab: { borderColor: colors.primary },
}));
