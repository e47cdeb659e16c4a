import { useTranslation } from 'react-i18next';
import type { InjectionLog } from '@/domain/entities';
import { toLocalDate } from '@/domain/timeZones';
import { joinLabels } from '@/i18n/joinLabels';
import { useLocale } from '@/providers/LocaleProvider';
import type { ActionResult } from '../forms/FormScreen';
import { useEntryActions } from '../forms/useEntryActions';

export function useDeleteInjection(): (injection: InjectionLog) => Promise<ActionResult> {
  const { t } = useTranslation('injections');
  const { formatDate, timeZone } = useLocale();
  const { deleteEntry } = useEntryActions('injection_log');
  return (injection) =>
    deleteEntry(injection, {
      title: t('deleteTitle'),
      message: joinLabels([
        injection.dose,
        formatDate(toLocalDate(injection.injectedAt, timeZone), 'dayMonthYear'),
      ]),
    });
}
