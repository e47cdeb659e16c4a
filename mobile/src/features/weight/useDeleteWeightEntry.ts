import { useTranslation } from 'react-i18next';
import type { WeightEntry } from '@/domain/entities';
import { toLocalDate } from '@/domain/timeZones';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import type { ActionResult } from '../forms/FormScreen';
import { useEntryActions } from '../forms/useEntryActions';

export function useDeleteWeightEntry(): (entry: WeightEntry) => Promise<ActionResult> {
  const { t } = useTranslation('weight');
  const { formatDate, formatWeight, timeZone } = useLocale();
  const { weightUnit } = useProfile();
  const { deleteEntry } = useEntryActions('weight_entry');
  return (entry) =>
    deleteEntry(entry, {
      title: t('deleteTitle'),
      message: joinLabels([
        formatWeight(entry.weightKg, weightUnit),
        formatDate(toLocalDate(entry.measuredAt, timeZone), 'dayMonthYear'),
      ]),
    });
}
