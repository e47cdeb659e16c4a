import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '@/domain/dates';
import type { Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useNearestWeightEntry } from '@/queries/photos';
import { useProfile } from '@/queries/profile';

interface Comparison {
  duration: string;
  /** Null unless each photo has a weight entry of its own near it. */
  weightChange: string | null;
}

/** Describes the change from the earlier to the later of two photos. */
export function useComparison(firstPhoto: Photo, secondPhoto: Photo): Comparison {
  const { t } = useTranslation('photos');
  const { formatWeightChange, timeZone } = useLocale();
  const { weightUnit } = useProfile();
  const isInOrder = firstPhoto.takenAt <= secondPhoto.takenAt;
  const startTime = (isInOrder ? firstPhoto : secondPhoto).takenAt;
  const endTime = (isInOrder ? secondPhoto : firstPhoto).takenAt;
  const { data: startEntry } = useNearestWeightEntry(startTime);
  const { data: endEntry } = useNearestWeightEntry(endTime);

  return {
    duration: t('compare.days', {
      count: countDaysBetween(toLocalDate(startTime, timeZone), toLocalDate(endTime, timeZone)),
    }),
    weightChange:
      startEntry && endEntry && startEntry.id !== endEntry.id
        ? formatWeightChange(startEntry.weightKg, endEntry.weightKg, weightUnit)
        : null,
  };
}
