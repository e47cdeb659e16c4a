import { useTranslation } from 'react-i18next';
import type { InjectionSite } from '@/domain/entities';
import type { SiteUsage } from '@/domain/siteRotation';
import { toLocalDate } from '@/domain/timeZones';
import { formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';

/** Says when `site` was last used, as a short caption and as a sentence. */
export function useSiteAge(usage: SiteUsage, site: InjectionSite): { caption: string; sentence: string } {
  const { t } = useTranslation(['common', 'injections']);
  const { today, timeZone } = useLocale();
  const lastUsedAt = usage[site];
  if (!lastUsedAt)
    return { caption: t('injections:diagram.neverUsed'), sentence: t('injections:diagram.neverUsedLong') };
  const when = formatRelativeDay(toLocalDate(lastUsedAt, timeZone), today, t);
  return { caption: when, sentence: t('injections:diagram.lastUsed', { when }) };
}
